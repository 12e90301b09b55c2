import { hash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../../database/schema.ts';
import type { StorageSettings } from '../../settings.ts';

function idHashOf(userId: string): Buffer {
  return hash('sha256', userId, 'buffer');
}

export async function noteDeleted(db: Database, userId: string): Promise<void> {
  await db
    .insertInto('deletedAccounts')
    .values({ idHash: idHashOf(userId) })
    .execute();
}

/** An account that is merely missing, as after an old backup is restored, is no reason to wipe a device. */
export async function wasDeleted(db: Database, userId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('deletedAccounts')
    .selectAll()
    .where('idHash', '=', idHashOf(userId))
    .execute();
  return rows.length > 0;
}

/** The media folder keeps the same list, so that it outlives the loss of the database. */
export const DELETED_FOLDER = 'deleted-accounts';

export async function markDeleted({ mediaFolder }: StorageSettings, userId: string): Promise<void> {
  await mkdir(join(mediaFolder, DELETED_FOLDER), { recursive: true, mode: 0o700 });
  await writeFile(join(mediaFolder, DELETED_FOLDER, idHashOf(userId).toString('hex')), '');
}
