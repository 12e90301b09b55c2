import type { Attachment } from '@coached/client/media/attachment';
import { Refusal } from '@coached/domain/contract/problem';
import { notAVideo } from '@coached/domain/media/routes';
import { pick } from 'es-toolkit';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';

const LONGEST_FILM_SECONDS = 120;

// An iPhone films in HEVC, which many browsers cannot play.
const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'videos',
  videoExportPreset: VideoExportPreset.H264_1280x720,
};

function attachmentIn({ assets }: ImagePickerResult): Attachment | null {
  const [picked] = assets ?? [];
  if (picked && picked.type !== 'video') refuse();
  return picked ? { kind: 'video', ...pick(picked, ['uri', 'width', 'height']) } : null;
}

function refuse(): never {
  throw new Refusal(notAVideo);
}

/** Each gives null if no video was picked. */
export const videos = {
  take: async (): Promise<Attachment | null> =>
    (await requestCameraPermissionsAsync()).granted
      ? launchCameraAsync({ ...OPTIONS, videoMaxDuration: LONGEST_FILM_SECONDS }).then(attachmentIn)
      : null,
  choose: (): Promise<Attachment | null> =>
    launchImageLibraryAsync(OPTIONS).then(attachmentIn, refuse),
};
