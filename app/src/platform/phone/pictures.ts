import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';
import { Linking } from 'react-native';
import { pickers } from '../pictures.ts';
import type { Pictures } from '../platform.ts';

export const pictures: Pictures = {
  ...pickers,
  isCameraDenied: async () =>
    (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED,
  openSettings: () => Linking.openSettings(),
};
