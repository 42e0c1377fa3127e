import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/toast';
import { useDeviceServices } from '@/device/useDeviceServices';
import { getAuthor } from '@/offline/useQueuedWrite';

import { CameraModal } from './CameraModal';
import { saveUpload } from './uploadStore';
import { useCameraPermission } from './useCameraPermission';

interface PhotoCaptureOptions {
  /** What the photo shows. */
  label: string;
  onPhoto: (photoId: string) => void;
}

/** `onPhoto` receives a new photo's id once it is stored and queued. Render `cameraModal`. */
export function usePhotoCapture({ label, onPhoto }: PhotoCaptureOptions) {
  const { t } = useTranslation('photos');
  const device = useDeviceServices();
  const { isDenied, requestPermission } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function addPhoto(source: string | Promise<string | null>) {
    try {
      const { author, pin } = getAuthor();
      const sourceUri = await source;
      if (sourceUri === null) return;
      setIsSaving(true);
      const photoId = randomUUID();
      await device.photos.savePhoto(photoId, sourceUri);
      await saveUpload(device, { photoId, author, label, deviceAt: new Date().toISOString() }, pin);
      onPhoto(photoId);
    } catch {
      showErrorToast(t('saveFailed'));
    } finally {
      setIsSaving(false);
    }
  }

  /** Android may prompt again after a denial, so the settings open only if that fails too. */
  async function openCamera() {
    if (await requestPermission()) setIsCameraOpen(true);
    else if (isDenied) await device.openSettings();
  }

  /** Resizing is slow, so the camera stays open: the form must not be saved without the photo. */
  async function handleCapture(uri: string) {
    await addPhoto(uri);
    setIsCameraOpen(false);
  }

  return {
    takePhoto: () => void openCamera(),
    choosePhoto: () => void addPhoto(device.photos.pickPhoto()),
    isCameraDenied: isDenied,
    isSaving,
    cameraModal: isCameraOpen && (
      <CameraModal onCapture={handleCapture} onClose={() => setIsCameraOpen(false)} />
    ),
  };
}
