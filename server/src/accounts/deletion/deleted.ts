import { hash } from 'node:crypto';
import type { Database } from '../../database/schema.ts';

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
