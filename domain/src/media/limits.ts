import { type Problem, tooLarge } from '../contract/problem.ts';
import { message } from '../strings/message.ts';

export const MEDIA_KINDS = ['image', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_SIDE = 2048;

const MAX_MEGABYTES = { image: 25, video: 500 };

export function sizeProblem(kind: MediaKind, bytes: number): Problem | undefined {
  const max = MAX_MEGABYTES[kind];
  if (bytes === 0) return { status: 422, code: 'empty-file', message: message('media.empty') };
  if (bytes <= max * MEGABYTE) return undefined;
  return { ...tooLarge, message: message('media.tooLarge', { max }) };
}
