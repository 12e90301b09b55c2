import { bundledPath, isBundled } from '@coached/domain/media/bundled';
import { originalOf, ownerOf } from '@coached/domain/media/key';
import { type MediaKind, MEGABYTE } from '@coached/domain/media/limits';
import { beginDownload } from '@coached/domain/media/routes';
import { clientScope, type Scope } from '@coached/domain/sync/scope';
import { uniq } from 'es-toolkit';
import pLimit from 'p-limit';
import { dropFiles, heldFiles, keptKeys, trimFiles } from './held.ts';
import type { MediaParts } from './parts.ts';

const MAX_KEPT_BYTES = 300 * MEGABYTE;

export interface MediaCache {
  /**
   * Where to read a file: on this device if it is here, or else on the server. A user's image is
   * fetched into the cache on the way. Ask again if the address stops working.
   */
  uriOf(key: string): Promise<string>;
  /**
   * Fetches as many of these files as fit, in the order given, and keeps them until a later call
   * leaves them out. One that cannot be fetched is passed over, so call it again when back online.
   */
  keepOffline(keys: readonly string[], maxBytes?: number): Promise<void>;
  /** Drops the files of clients whom the user no longer coaches. */
  dropFilesOf(lost: readonly Scope[]): Promise<void>;
}

export function createMediaCache(parts: MediaParts): MediaCache {
  const { api, store, files, serverUrl, clock } = parts;
  const inTurn = pLimit(1);

  /** A signed URL is asked for at each use, so none is ever old. */
  async function locate(key: string): Promise<{ url: string; kind?: MediaKind; bytes?: number }> {
    if (isBundled(key)) return { url: serverUrl + bundledPath(key) };
    const { path, ...file } = await api.call(beginDownload, { key });
    return { url: serverUrl + path, ...file };
  }

  async function download(key: string, url: string): Promise<number> {
    const bytes = await files.download(key, url);
    await store.write(async () => [heldFiles.put(key, { key, bytes, since: clock() })]);
    return bytes;
  }

  /** Gives the file's size. It is not fetched if it is known to be too large. */
  async function fetchWithin(key: string, roomBytes: number): Promise<number> {
    const held = await store.read((reader) => heldFiles.get(reader, key));
    if (held && (await files.uriOf(key))) return held.bytes;
    const { url, bytes = 1 } = await locate(key);
    return bytes > roomBytes ? bytes : download(key, url);
  }

  return {
    async uriOf(key) {
      const local = (await files.uriOf(key)) ?? (await files.uriOf(originalOf(key)));
      if (local) return local;
      const { url, kind } = await locate(key);
      if (kind !== 'image') return url;
      // A device with no room to keep a picture can still show it.
      await download(key, url)
        .then(() => trimFiles(parts))
        .catch(() => {});
      return (await files.uriOf(key)) ?? url;
    },
    keepOffline: (keys, maxBytes = MAX_KEPT_BYTES) =>
      inTurn(async () => {
        const keep = (kept: string[]): Promise<void> =>
          store.write(async () => [keptKeys.table.put(keptKeys.id, kept)]);
        const fitting: string[] = [];
        let roomBytes = maxBytes;
        await keep(uniq(keys));
        for (const key of uniq(keys)) {
          const bytes = await fetchWithin(key, roomBytes).catch(() => Infinity);
          if (bytes > roomBytes) continue;
          roomBytes -= bytes;
          fitting.push(key);
        }
        await keep(fitting);
        await trimFiles(parts);
      }),
    async dropFilesOf(lost) {
      if (lost.length === 0) return;
      const keys = (await store.read((reader) => heldFiles.list(reader))).map(({ key }) => key);
      await dropFiles(
        parts,
        keys.filter((key) => lost.includes(clientScope(ownerOf(key)))),
      );
    },
  };
}
