import { useIsMutating } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/api/useApiMutation';
import { showErrorToast } from '@/components/toast';
import { useDeviceServices } from '@/device/useDeviceServices';
import { getAuthor } from '@/offline/useQueuedWrite';

import { CameraModal } from './CameraModal';
import { saveUpload } from './uploadStore';
import { useCameraPermission } from './useCameraPermission';

const ADD_PHOTO_KEY = ['addPhoto'];

interface PhotoCaptureOptions {
  /** What the photo shows. */
  label: string;
  onPhoto: (photoId: string) => void;
}

/** Resizing is slow, so a form with a PhotoField disables its submit button while this is true. */
export function useIsAddingPhoto(): boolean {
  return useIsMutating({ mutationKey: ADD_PHOTO_KEY }) > 0;
}

/** `onPhoto` receives a new photo's id once it is stored and queued. Render `cameraModal`. */
export function usePhotoCapture({ label, onPhoto }: PhotoCaptureOptions) {
  const { t } = useTranslation('photos');
  const device = useDeviceServices();
  const { isDenied, requestPermission } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  // `useApiMutation` ignores a double tap. On iOS a second picker leaves the first call unsettled.
  const addition = useApiMutation({
    mutationKey: ADD_PHOTO_KEY,
    async mutationFn(capturedUri: string | null) {
      const { author, pin } = getAuthor();
      const sourceUri = capturedUri ?? (await device.photos.pickPhoto());
      if (sourceUri === null) return null;
      const photoId = randomUUID();
      await device.photos.savePhoto(photoId, sourceUri);
      await saveUpload(device, { photoId, author, label, deviceAt: new Date().toISOString() }, pin);
      return photoId;
    },
    onSuccess(photoId) {
      if (photoId) onPhoto(photoId);
    },
    handledErrorCodes: 'all',
    onError: () => showErrorToast(t('saveFailed')),
    onSettled: () => setIsCameraOpen(false),
  });

  /** Android may prompt again after a denial, so the settings open only if that fails too. */
  async function openCamera() {
    if (await requestPermission()) setIsCameraOpen(true);
    else if (isDenied) await device.openSettings();
  }

  // Android queues a second permission request, and a second denial disables the prompt.
  const cameraRequest = useApiMutation({ mutationFn: openCamera });

  return {
    takePhoto: () => cameraRequest.mutate(),
    choosePhoto: () => addition.mutate(null),
    isCameraDenied: isDenied,
    isSaving: addition.isPending,
    cameraModal: isCameraOpen && (
      <CameraModal
        onCapture={(uri) => addition.mutate(uri)}
        onClose={() => setIsCameraOpen(false)}
      />
    ),
  };
}
