import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import type { DeviceServices } from '@/device/DeviceServices';
import { parseJson } from '@/lib/parseJson';
import { queueEntrySchema } from '@/offline/queueEntry';

const UPLOAD_KEY_PREFIX = 'photoUpload.';
const PIN_KEY_PREFIX = 'photoPin.';

const uploadSchema = z.object({
  photoId: z.string(),
  author: queueEntrySchema.shape.author,
  /** What the photo shows, for the "Not saved" list. */
  label: z.string(),
  deviceAt: z.string(),
  /** Absent while the upload is pending. */
  uploadedAt: z.number().optional(),
});

export type PhotoUpload = z.infer<typeof uploadSchema>;

/** The photos stored on this device, for every user of it. */
export const useUploadStore = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

function listOtherUploads(photoId: string): PhotoUpload[] {
  return useUploadStore.getState().uploads.filter((upload) => upload.photoId !== photoId);
}

export async function loadUploads(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(UPLOAD_KEY_PREFIX));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  useUploadStore.setState({
    uploads: texts.flatMap((text) => parseJson(text, uploadSchema) ?? []),
  });
}

/** Stores `pin` with the upload, or deletes the stored one when `pin` is absent. */
export async function saveUpload(
  { secureStorage }: DeviceServices,
  upload: PhotoUpload,
  pin?: string,
): Promise<void> {
  const pinKey = PIN_KEY_PREFIX + upload.photoId;
  await (pin ? secureStorage.setItem(pinKey, pin) : secureStorage.deleteItem(pinKey));
  await AsyncStorage.setItem(UPLOAD_KEY_PREFIX + upload.photoId, JSON.stringify(upload));
  useUploadStore.setState({ uploads: [...listOtherUploads(upload.photoId), upload] });
}

export function getUploadPin(
  { secureStorage }: DeviceServices,
  photoId: string,
): Promise<string | null> {
  return secureStorage.getItem(PIN_KEY_PREFIX + photoId);
}

export async function deleteUpload(
  { secureStorage, photos }: DeviceServices,
  photoId: string,
): Promise<void> {
  useUploadStore.setState({ uploads: listOtherUploads(photoId) });
  photos.deletePhoto(photoId);
  await secureStorage.deleteItem(PIN_KEY_PREFIX + photoId);
  await AsyncStorage.removeItem(UPLOAD_KEY_PREFIX + photoId);
}

export async function deleteUploads(
  device: DeviceServices,
  predicate: (upload: PhotoUpload) => boolean,
): Promise<void> {
  for (const { photoId } of useUploadStore.getState().uploads.filter(predicate)) {
    await deleteUpload(device, photoId);
  }
}

export function useUpload(photoId: string): PhotoUpload | undefined {
  return useUploadStore(({ uploads }) => uploads.find((upload) => upload.photoId === photoId));
}
