import { randomUUID } from 'node:crypto';
import { answerTo } from '@coached/client/api';
import { newKey } from '@coached/domain/media/key';
import type { MediaKind } from '@coached/domain/media/limits';
import { beginDownload, beginUpload } from '@coached/domain/media/routes';
import sharp from 'sharp';
import type { Host, TestPerson } from './people.ts';

export function plainImage(width = 600, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** As a phone held upright saves it: on its side, with a tag that says so, and with its location. */
export function phonePhoto() {
  return plainImage(4032, 3024)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

export async function upload(
  { url }: Host,
  person: TestPerson,
  body: Buffer,
  kind: MediaKind = 'image',
) {
  const key = newKey(person.userId, randomUUID());
  const { path } = await person.api.call(beginUpload, { key, kind, bytes: body.length });
  await answerTo(fetch(url + path, { method: 'PUT', body: new Uint8Array(body) }));
  return key;
}

export async function download({ url }: Host, person: TestPerson, key: string) {
  const { path } = await person.api.call(beginDownload, { key });
  return Buffer.from(await (await fetch(url + path)).arrayBuffer());
}
