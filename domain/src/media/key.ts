import { stringWhere } from '../contract/fields.ts';
import { type Claim, claimToBe } from '../contract/route.ts';

const UUID = '[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}';
const UPLOAD_KEY = new RegExp(`^${UUID}/${UUID}$`);
const THUMBNAIL = '.thumbnail';

/** A key names its owner, so a device can make one offline and nobody can take another's. */
export function newKey(ownerId: string, id: string): string {
  return `${ownerId}/${id}`;
}

export function ownerOf(key: string): string {
  return key.slice(0, key.indexOf('/'));
}

/** The key of the small copy that the server makes of each image. */
export function thumbnailOf(key: string): string {
  return key + THUMBNAIL;
}

export function originalOf(key: string): string {
  return key.endsWith(THUMBNAIL) ? key.slice(0, -THUMBNAIL.length) : key;
}

export const uploadKey = stringWhere((key) => UPLOAD_KEY.test(key));
export const readableKey = stringWhere((key) => UPLOAD_KEY.test(originalOf(key)));

/** Whoever may read a row may see the files that it names, so only a file's owner may name it. */
export function claimsToName(key: unknown): Claim[] {
  const isUpload = typeof key === 'string' && UPLOAD_KEY.test(key);
  return isUpload ? claimToBe(ownerOf(key)) : [];
}
