/** Bundled clips and posters are the same for everyone, so they need no signed URL. */
export const BUNDLED_MEDIA_PATH = '/api/media/bundled/';

const KEY_PREFIX = 'bundled/';

export function bundledKey(fileName: string): string {
  return KEY_PREFIX + fileName;
}

export function isBundled(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function bundledPath(key: string): string {
  return BUNDLED_MEDIA_PATH + key.slice(KEY_PREFIX.length);
}
