import { Refusal } from '@coached/domain/contract/problem';
import { MAX_IMAGE_SIDE } from '@coached/domain/media/limits';
import { notAnImage } from '@coached/domain/media/routes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Picture, Pictures } from './platform.ts';

/** Drawing it afresh turns it upright, and leaves its location and other metadata behind. */
async function redrawn({ assets }: ImagePickerResult): Promise<Picture | null> {
  const [picked] = assets ?? [];
  if (!picked) return null;
  const { uri, width, height } = picked;
  const drawing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    drawing.resize(width > height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE });
  }
  return (await drawing.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
}

function refuse(): never {
  throw new Refusal(notAnImage);
}

export const pickers: Pick<Pictures, 'take' | 'choose'> = {
  take: async () =>
    (await requestCameraPermissionsAsync()).granted ? launchCameraAsync().then(redrawn) : null,
  choose: () => launchImageLibraryAsync().then(redrawn).catch(refuse),
};
