import { millisecondsInDay } from 'date-fns/constants';
import { Image } from 'expo-image';

import { startRetryLoop } from '@/api/startRetryLoop';
import type { DeviceServices, Unsubscribe } from '@/device/DeviceServices';
import type { WriteQueue } from '@/offline/WriteQueue';
import { useSessionStore } from '@/store/session';

import { sendUpload } from './sendUpload';
import { deleteUploads, loadUploads, useUploadStore } from './uploadStore';

/** An uploaded photo stays on the device this long, so that its author sees it offline. */
const LOCAL_COPY_RETENTION_MS = 2 * millisecondsInDay;

function deleteLocalCopies(device: DeviceServices, uploadedBefore: number): Promise<void> {
  return deleteUploads(device, ({ uploadedAt = Infinity }) => uploadedAt < uploadedBefore);
}

/** Attempts each pending upload once. Returns false if any must be retried. */
async function sendPendingUploads(device: DeviceServices, queue: WriteQueue): Promise<boolean> {
  let isComplete = true;
  for (const upload of useUploadStore.getState().uploads) {
    if (upload.uploadedAt !== undefined) continue;
    try {
      await sendUpload(device, queue, upload);
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

/** Uploads stored photos apart from the write queue, so that a stuck photo delays no other write. */
export function startPhotoUploads(device: DeviceServices, queue: WriteQueue): Unsubscribe {
  const loop = startRetryLoop(async () => {
    const isComplete = await sendPendingUploads(device, queue);
    loop.enqueueTask(() => deleteLocalCopies(device, Date.now() - LOCAL_COPY_RETENTION_MS));
    return isComplete;
  });

  const subscriptions = [
    useUploadStore.subscribe(
      (state, previous) => state.uploads.length > previous.uploads.length && loop.flushPending(),
    ),
    useSessionStore.subscribe(({ token }, previous) => {
      if (previous.token && token !== previous.token) {
        loop.enqueueTask(() =>
          Promise.all([deleteLocalCopies(device, Infinity), Image.clearDiskCache()]),
        );
      }
      loop.flushPending();
    }),
  ];
  loop.enqueueTask(loadUploads);
  loop.flushPending();

  return () => {
    loop.stopLoop();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
