import type { FileService, LocalFile, PhotoService } from '@/device/DeviceServices';

const MAX_EDGE_PIXELS = 1024;

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function pickFile(mimeTypes: string[]): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(),
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null,
      );
    };
    input.click();
  });
}

/** Sharing a file downloads it, and sharing text copies it. */
export const files: FileService = {
  pickFile,

  async createFormData({ uri, name }) {
    const formData = new FormData();
    formData.append('file', await fetchBlob(uri), name);
    return formData;
  },

  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return true;
  },
};

async function resizeToDataUri(sourceUri: string): Promise<string> {
  const image = await createImageBitmap(await fetchBlob(sourceUri));
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.7);
}

function toPhotoFile(photoId: string, uri: string): LocalFile {
  return { uri, name: `${photoId}.jpg`, mimeType: 'image/jpeg' };
}

export const photos: PhotoService = {
  pickPhoto: async () => (await pickFile(['image/*']))?.uri ?? null,

  async savePhoto(photoId, sourceUri) {
    const uri = await resizeToDataUri(sourceUri);
    localStorage.setItem(`photo.${photoId}`, uri);
    return toPhotoFile(photoId, uri);
  },

  getPhoto(photoId) {
    const uri = localStorage.getItem(`photo.${photoId}`);
    return uri ? toPhotoFile(photoId, uri) : null;
  },

  deletePhoto: (photoId) => localStorage.removeItem(`photo.${photoId}`),

  // expo-image's own prefetch sends no headers in a browser. This fills the HTTP cache instead.
  async prefetchImages(urls, headers) {
    const downloads = urls.map(async (url) => {
      const response = await fetch(url, { headers });
      await response.blob();
      return response.ok;
    });
    return (await Promise.all(downloads).catch(() => [false])).every(Boolean);
  },
};
