import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService } from '../DeviceServices';
import { trackSystemSheet, waitForSystemSheetClose } from '../systemSheet';

export const files: FileService = {
  async pickFile(mimeTypes) {
    const { result: file } = await trackSystemSheet(() => File.pickFileAsync({ mimeTypes }));
    return file && { uri: file.uri, name: file.name, mimeType: file.type };
  },

  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    // React Native streams a part from its URI; the DOM typings know only Blob parts.
    formData.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return formData;
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await trackSystemSheet(() => shareAsync(file.uri, { mimeType }));
  },

  async shareText(message) {
    // `Share.share` may never settle: see `clearStaleSystemSheet`.
    const result = await trackSystemSheet(() =>
      Promise.race([Share.share({ message }), waitForSystemSheetClose()]),
    );
    return result?.action === Share.sharedAction;
  },
};
