import type { LocalFile } from '@/device/DeviceServices';

/** On Android `name` is the last segment of a content URI, which can be an id such as `msf:34`. */
export function getDisplayName({ name }: LocalFile): string | undefined {
  return /\.\w+$/.test(name) ? name : undefined;
}
