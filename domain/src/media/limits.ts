import { clamp } from 'es-toolkit';
import { decimal } from '../contract/fields.ts';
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

/** Width over height, so that a picture's room is kept before it has loaded. */
export const aspectRatio = decimal(0.5, 2);

/** A picture that is longer or taller than a list has room for is shown there in part. */
export function aspectRatioOf({ width, height }: { width: number; height: number }): number {
  return clamp(width / height || 1, 0.5, 2);
}
