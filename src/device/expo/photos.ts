import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalFile, PhotoService } from '../DeviceServices';
import { trackSystemSheet } from '../systemSheet';

const PHOTO_DIRECTORY_NAME = 'photos';
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

function getPhotoFile(photoId: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, `${photoId}.jpg`);
}

function toLocalFile({ uri, name }: File): LocalFile {
  return { uri, name, mimeType: 'image/jpeg' };
}

async function resizeToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}

export const photos: PhotoService = {
  async pickPhoto() {
    const { assets } = await trackSystemSheet(() =>
      launchImageLibraryAsync({ mediaTypes: 'images' }),
    );
    return assets?.[0]?.uri ?? null;
  },

  async savePhoto(photoId, sourceUri) {
    const resizedFile = new File(await resizeToJpeg(sourceUri));
    new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
    const file = getPhotoFile(photoId);
    await resizedFile.move(file);
    return toLocalFile(file);
  },

  getPhoto(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? toLocalFile(file) : null;
  },

  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },

  prefetchImages: (urls, headers) => Image.prefetch(urls, { cachePolicy: 'disk', headers }),
};
