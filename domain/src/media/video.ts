import { text } from '../contract/fields.ts';
import { message } from '../strings/message.ts';
import { isBundled } from './bundled.ts';
import { uploadKey } from './key.ts';

export function isVideoLink(source: string): boolean {
  return /^https?:\/\/[^\s/]+\.[^\s/]+(\/\S*)?$/i.test(source);
}

/** The key of a bundled or uploaded video, or the address of one elsewhere. */
export const videoSource = text(500).test(
  'source',
  message('media.badLink'),
  (source) =>
    source == null || isBundled(source) || isVideoLink(source) || uploadKey.isValidSync(source),
);

/** People leave the scheme off an address. */
export function linkFrom(typed: string): string {
  return /^[a-z]+:/i.test(typed.trim()) ? typed.trim() : `https://${typed.trim()}`;
}
