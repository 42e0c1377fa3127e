import { focusManager, onlineManager } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { Image } from 'expo-image';

import { getBackoffDelay } from '@/api/backoff';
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
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function enqueueTask(task: () => Promise<unknown>) {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => console.warn('Failed to update the stored photos.', error));
  }

  function flushUploads() {
    enqueueTask(async () => {
      clearTimeout(retryTimer);
      if (isStopped || !onlineManager.isOnline()) return;
      failureCount = (await sendPendingUploads(device, queue)) ? 0 : failureCount + 1;
      if (failureCount > 0) retryTimer = setTimeout(flushUploads, getBackoffDelay(failureCount));
      await deleteLocalCopies(device, Date.now() - LOCAL_COPY_RETENTION_MS);
    });
  }

  const subscriptions = [
    onlineManager.subscribe(flushUploads),
    focusManager.subscribe(flushUploads),
    useUploadStore.subscribe(
      (state, previous) => state.uploads.length > previous.uploads.length && flushUploads(),
    ),
    useSessionStore.subscribe(({ token }, previous) => {
      if (previous.token && token !== previous.token) {
        enqueueTask(() =>
          Promise.all([deleteLocalCopies(device, Infinity), Image.clearDiskCache()]),
        );
      }
      flushUploads();
    }),
  ];
  enqueueTask(loadUploads);
  flushUploads();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
