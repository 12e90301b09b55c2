import { type MediaKind, MEGABYTE } from '@coached/domain/media/limits';
import type { Instant } from '@coached/domain/time/instant';
import { defineDraft } from '../store/drafts.ts';
import { defineTable } from '../store/table.ts';
import type { MediaParts } from './parts.ts';

/** For the files that are not being kept for offline use. */
const MAX_PASSING_BYTES = 100 * MEGABYTE;

/** A file that is both on the server and on this device. */
export interface HeldFile {
  key: string;
  bytes: number;
  since: Instant;
  /** Only for a file that this device uploaded. */
  sentAs?: MediaKind;
}

export const heldFiles = defineTable<HeldFile>('media', ({ since }) => since);
export const keptKeys = defineDraft<string[]>('kept-media');

export async function dropFiles(
  { store, files }: MediaParts,
  keys: readonly string[],
): Promise<void> {
  if (keys.length === 0) return;
  for (const key of keys) await files.remove(key);
  await store.write(async () => keys.map((key) => heldFiles.delete(key)));
}

/** Drops the oldest files past the cache's size. Those kept, or still to be uploaded, never go. */
export async function trimFiles(parts: MediaParts): Promise<void> {
  const passing = await parts.store.read(async (reader) => {
    const kept = new Set(await keptKeys.table.get(reader, keptKeys.id));
    return (await heldFiles.list(reader)).filter(({ key }) => !kept.has(key));
  });
  let total = 0;
  const excess = passing.reverse().filter(({ bytes }) => (total += bytes) > MAX_PASSING_BYTES);
  await dropFiles(
    parts,
    excess.map(({ key }) => key),
  );
}
