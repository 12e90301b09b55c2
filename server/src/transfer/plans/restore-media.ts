import { Readable } from 'node:stream';
import { Refusal } from '@coached/domain/contract/problem';
import { ownerOf } from '@coached/domain/media/key';
import { accountScope } from '@coached/domain/sync/scope';
import { damagedFile } from '@coached/domain/transfer/problems';
import { differenceBy } from 'es-toolkit';
import { query } from '../../database/query.ts';
import type { Database } from '../../database/schema.ts';
import { receiveFile } from '../../media/receive.ts';
import { reserveRoom } from '../../media/reserve.ts';
import { removeFile } from '../../media/volume.ts';
import { writeScopes } from '../../sync/writer.ts';
import { type Archive, archiveParts } from '../archive/read.ts';
import { partsOfFile } from '../files/parts.ts';
import type { ImportServices } from '../imports/record.ts';

type ArchivedMedia = Archive['media'];

export async function missingMedia(db: Database, files: ArchivedMedia): Promise<ArchivedMedia> {
  const held = await query<{ key: string }>(
    db,
    'select key from media_files where key = any($1) and content_type is not null',
    [files.map(({ key }) => key)],
  );
  return differenceBy(files, held, ({ key }) => key);
}

/**
 * Takes an export's files in as uploads are: checked, cleaned and counted against the account. Then
 * runs `store`. If anything fails, the files go again.
 */
export async function withRestoredMedia(
  services: ImportServices,
  {
    path,
    files,
    onProgress,
  }: { path: string; files: ArchivedMedia; onProgress: (share: number) => void },
  store: () => Promise<void>,
): Promise<void> {
  const { db, settings } = services;
  const parts = archiveParts(await partsOfFile(path));
  const missing = await missingMedia(db, files);
  try {
    for (const [index, { key, kind, file }] of missing.entries()) {
      const part = parts?.get(file);
      if (!part) throw new Refusal(damagedFile);
      await writeScopes(services, [accountScope(ownerOf(key))], (writer) =>
        reserveRoom(writer, settings, { key, kind, bytes: part.bytes }),
      );
      await receiveFile(services, key, Readable.from(part.chunks()), part.bytes);
      onProgress(index / missing.length);
    }
    await store();
  } catch (error) {
    for (const { key } of missing) {
      await removeFile(settings, key);
      await db.deleteFrom('mediaFiles').where('key', '=', key).execute();
    }
    throw error;
  }
}
