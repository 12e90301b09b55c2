import { Refusal } from '@coached/domain/contract/problem';
import { newKey, thumbnailOf } from '@coached/domain/media/key';
import { type MediaKind, sizeProblem } from '@coached/domain/media/limits';
import { sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import { NoAnswer } from '../api.ts';
import { StorageFailure } from '../storage/failure.ts';
import type { Operation, Reader } from '../storage/storage.ts';
import { defineTable } from '../store/table.ts';
import { afterFailure, onlyWaits } from '../sync/failures.ts';
import { type Delivery, UNTRIED } from '../sync/outbox.ts';
import { sharingRounds } from '../sync/rounds.ts';
import { hasFailed } from '../sync/unsent.ts';
import { dropFiles, heldFiles, trimFiles } from './held.ts';
import type { MediaParts } from './parts.ts';
import { type Outgoing, sendFile } from './send.ts';

/** A file that exists only on this device. It waits and fails as a write does. */
export interface Upload extends Outgoing {
  delivery: Delivery;
}

export const uploads = defineTable<Upload>('uploads');

/** For a server that has gone back in time. It asks only for the files that it lacks. */
export async function resendUploaded(reader: Reader): Promise<Operation[]> {
  return (await heldFiles.list(reader)).flatMap(({ key, bytes, sentAs: kind }) =>
    kind ? uploads.put(key, { key, kind, bytes, delivery: UNTRIED }) : [],
  );
}

export interface UploadQueue {
  /** Works offline. When it gives the file's key, the file is on disk and will reach the server. */
  add(uri: string, kind: MediaKind): Promise<string>;
  waiting(): readonly Upload[];
  /** How much of a file has gone, from 0 to 1, while it is being sent. */
  progressOf(key: string): number | undefined;
  /** Tries each waiting file once, oldest first. */
  send(): Promise<void>;
  retryFailed(): Promise<void>;
  /** Removes a file from this device, and stops its upload. */
  discard(key: string): Promise<void>;
  /** Cuts short what is being sent, which stays queued, and resolves when that has ended. */
  halt(): Promise<void>;
}

export function createUploadQueue(parts: MediaParts, onProgress: () => void): UploadQueue {
  const { store, files, clock } = parts;
  const inTurn = pLimit(1);
  let current: { key: string; share: number; stop: AbortController } | undefined;
  let isHalting = false;

  async function attempt({ delivery, ...file }: Upload): Promise<Operation[]> {
    const { key, bytes } = file;
    const sending = { key, share: 0, stop: new AbortController() };
    const { signal } = sending.stop;
    current = sending;
    try {
      await sendFile(parts, file, {
        signal,
        onProgress(share) {
          sending.share = share;
          onProgress();
        },
      });
      return [
        uploads.delete(key),
        heldFiles.put(key, { key, bytes, since: clock(), sentAs: file.kind }),
      ];
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof NoAnswer)) throw error;
      if (signal.aborted || onlyWaits(parts, error)) return [];
      return [uploads.put(key, { ...file, delivery: afterFailure(delivery, error) })];
    } finally {
      current = undefined;
      onProgress();
    }
  }

  async function round(): Promise<void> {
    for (const { key } of sortBy(uploads.all(store.view), ['key'])) {
      const upload = uploads.one(store.view, key);
      if (isHalting || !upload || upload.delivery.state === 'refused') continue;
      const outcome = await attempt(upload);
      // It may have been discarded meanwhile, or sent by another tab.
      await store.write(async (reader) => ((await uploads.get(reader, key)) ? outcome : []));
      await trimFiles(parts);
    }
  }

  return {
    async add(uri, kind) {
      const key = newKey(parts.userId, parts.newId());
      try {
        const bytes = await files.adopt(key, uri);
        const problem = sizeProblem(kind, bytes);
        if (problem) throw new Refusal(problem);
        await store.write(async () => [uploads.put(key, { key, kind, bytes, delivery: UNTRIED })]);
        return key;
      } catch (error) {
        await files.remove(key);
        throw error instanceof Refusal ? error : new StorageFailure(error);
      }
    },
    waiting: () => uploads.all(store.view),
    progressOf: (key) => (current?.key === key ? current.share : undefined),
    send: sharingRounds(inTurn, round),
    retryFailed: () =>
      store.write(async (reader) =>
        (await uploads.list(reader))
          .filter(hasFailed)
          .map((upload) => uploads.put(upload.key, { ...upload, delivery: UNTRIED })),
      ),
    async discard(key) {
      await store.write(async () => [uploads.delete(key)]);
      if (current?.key === key) current.stop.abort();
      await dropFiles(parts, [key, thumbnailOf(key)]);
    },
    halt() {
      isHalting = true;
      current?.stop.abort();
      return inTurn(() => void (isHalting = false));
    },
  };
}
