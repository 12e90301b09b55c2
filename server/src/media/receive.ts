import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { noAccess, Refusal, unreadable } from '@coached/domain/contract/problem';
import { thumbnailOf } from '@coached/domain/media/key';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { Services } from '../services.ts';
import type { StorageSettings } from '../settings.ts';
import { cleanImage } from './image.ts';
import { cleanVideo } from './video.ts';
import { placeFile, scratchFolder } from './volume.ts';

/** The row that names a new file may still be on a device that has gone offline. */
const WAIT_FOR_ROW_MS = 30 * DAY_MS;

/** Streams an upload to the volume and checks it. It can be read only once all that is done. */
export async function receiveFile(
  { db, settings, clock }: Pick<Services, 'db' | 'clock'> & { settings: StorageSettings },
  key: string,
  body: Readable,
  statedBytes: number,
): Promise<void> {
  // A file never changes. A device that is refused asks for a new URL, and learns that it arrived.
  const row = db
    .selectFrom('mediaFiles')
    .selectAll()
    .where('key', '=', key)
    .where('contentType', 'is', null);
  const awaited = await row.executeTakeFirstOrThrow(() => new Refusal(noAccess));
  if (statedBytes !== awaited.bytes) throw new Refusal(unreadable);

  await using scratch = await scratchFolder(settings);
  const sent = join(scratch.path, 'sent');
  const clean = join(scratch.path, 'clean');
  const small = join(scratch.path, 'small');
  await pipeline(body, createWriteStream(sent));
  const isImage = awaited.kind === 'image';
  const contentType = await (isImage ? cleanImage(sent, clean, small) : cleanVideo(sent, clean));

  await db.transaction().execute(async (transaction) => {
    const { rows } = await transaction.executeQuery(row.forUpdate());
    if (rows.length === 0) throw new Refusal(noAccess);
    if (isImage) await placeFile(settings, small, thumbnailOf(key));
    const bytes = await placeFile(settings, clean, key);
    await transaction
      .updateTable('mediaFiles')
      .set({ contentType, bytes, keptUntil: addMs(clock(), WAIT_FOR_ROW_MS) })
      .where('key', '=', key)
      .execute();
  });
}
