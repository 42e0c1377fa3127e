/** Validates EXPO_PUBLIC_API_URL. A release build sends tokens and PINs over HTTPS only. */
export function parseApiUrl(
  value: string | undefined,
  { isRelease }: { isRelease: boolean },
): string {
  const pattern = isRelease ? /^https:\/\/./ : /^https?:\/\/./;
  if (!value || !pattern.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must match ${pattern}; received "${value}".`);
  }
  return value.replace(/\/+$/, '');
}
