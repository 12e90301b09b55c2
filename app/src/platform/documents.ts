import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { Documents } from './documents-port.ts';
import { putFile } from './phone/files.ts';

export const documents: Documents = {
  async choose() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return (
      file && {
        name: file.name,
        bytes: file.size,
        upload: (url, sending) => putFile(url, file, sending),
      }
    );
  },
  download: (url) => Linking.openURL(url),
};
