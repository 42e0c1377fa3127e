import type { GetPhotoData, PhotoSize } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import { getSessionHeaders } from '@/api/httpClient';
import type { DeviceServices } from '@/device/DeviceServices';

export function getPhotoUrl(photoId: string, size: PhotoSize): string {
  return client.buildUrl<GetPhotoData>({
    url: '/photos/{photo_id}',
    path: { photo_id: photoId },
    query: { size },
  });
}

/** Downloads the full-size photos into the disk cache, for offline use. */
export async function prefetchPhotos(device: DeviceServices, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const urls = photoIds.map((photoId) => getPhotoUrl(photoId, 'full'));
  await device.photos.prefetchImages(urls, getSessionHeaders());
}
