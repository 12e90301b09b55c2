import { randomUUID } from 'node:crypto';
import { decode } from '@coached/client/api';
import type { Files } from '@coached/client/media/files';
import { newKey } from '@coached/domain/media/key';
import type { MediaKind } from '@coached/domain/media/limits';
import { beginDownload, beginUpload } from '@coached/domain/media/routes';
import sharp from 'sharp';
import type { Host, TestPerson } from './people.ts';

/** A device's media files, in memory. They outlive the clients opened on them. */
export function newFiles(send = fetch) {
  const blobs = new Map<string, Blob>();
  async function save(key: string, response: Response) {
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    const blob = await response.blob();
    blobs.set(key, blob);
    return blob.size;
  }
  const files: Files = {
    adopt: async (key, uri) => save(key, await fetch(uri)),
    download: async (key, url) => save(key, await send(url)),
    upload: (key, url, { signal }) => send(url, { method: 'PUT', body: blobs.get(key), signal }),
    uriOf: async (key) => (blobs.has(key) ? `device:${key}` : undefined),
    remove: async (key) => void blobs.delete(key),
    erase: async () => blobs.clear(),
  };
  return { ...files, keys: () => [...blobs.keys()] };
}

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
  await decode(await fetch(url + path, { method: 'PUT', body: new Uint8Array(body) }));
  return key;
}

export async function download({ url }: Host, person: TestPerson, key: string) {
  const { path } = await person.api.call(beginDownload, { key });
  return Buffer.from(await (await fetch(url + path)).arrayBuffer());
}
