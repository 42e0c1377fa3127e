import { toApiError } from '@/api/ApiError';
import { uploadPhoto } from '@/api/generated';
import { createAuthHeaders } from '@/api/httpClient';
import type { DeviceServices } from '@/device/DeviceServices';
import { i18n } from '@/i18n';
import { canSendEntry } from '@/offline/sendEntry';
import type { WriteQueue } from '@/offline/WriteQueue';
import { useSessionStore } from '@/store/session';

import { deleteUpload, getUploadPin, type PhotoUpload, saveUpload } from './uploadStore';

// Android applies the timeout to the whole transfer.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Rejects when the upload must be retried. A refused one moves to "Not saved". */
export async function sendUpload(
  device: DeviceServices,
  queue: WriteQueue,
  upload: PhotoUpload,
): Promise<void> {
  const { photoId, author, label, deviceAt } = upload;
  const session = useSessionStore.getState();
  if (!session.token || !canSendEntry(upload, session)) return;
  const file = device.photos.getPhoto(photoId);
  if (!file) return deleteUpload(device, photoId);

  // A manager sends the photos left on a retired kiosk under their own session, with no PIN.
  const pin = session.kiosk ? await getUploadPin(device, photoId) : null;
  const formData = await device.files.createFormData(file);
  try {
    await uploadPhoto({
      path: { photo_id: photoId },
      body: { file: new Blob() },
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
      headers: createAuthHeaders({
        token: session.token,
        venueId: author.venueId,
        memberId: author.memberId,
        pin: pin ?? undefined,
      }),
    });
  } catch (cause) {
    const error = toApiError(cause);
    if (!error.isRefusal) throw error;
    const title = i18n.t('photos:queueTitle');
    await queue.addRefusal(
      { operation: 'uploadPhoto', body: { id: photoId }, topics: [], title, detail: label, author },
      deviceAt,
      error.message,
    );
    return deleteUpload(device, photoId);
  }
  await saveUpload(device, { ...upload, uploadedAt: Date.now() });
}
