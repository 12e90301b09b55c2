import { entitiesIn } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { omitBy, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { catalogueOf } from '../../database/catalogue.ts';
import type { Database, Tables } from '../../database/schema.ts';
import type { Services } from '../../services.ts';
import { SCOPE_READERS } from '../../sync/access.ts';
import { readRows } from '../../sync/read.ts';
import { tableOf } from '../../sync/tables.ts';
import { clientsToArchive } from './clients.ts';
import { folderOf, OWN_KINDS, OWN_SCOPES, type OwnKind } from './layout.ts';

/** The server's own workings, which say nothing of the user. Every other table is exported. */
export const WORKINGS = new Set<string>([
  'clientSummaries',
  'consents',
  'givenReminders',
  'grants',
  'imports',
  'mediaFiles',
  'passkeyChallenges',
  'pushAddresses',
  'reminderAlarms',
  'scopes',
  'tombstones',
  'unreadMails',
  'unseenReplies',
  'writes',
] satisfies (keyof Tables)[]);

/** Whoever finds the zip must not be able to act as the user. */
const CREDENTIAL = /hash|sealed|secret|token|publicKey|code$/i;

type Fields = Record<string, unknown>;

export interface ExportedTable {
  folder: OwnKind | 'other';
  table: string;
  rows: Fields[];
}

async function ownMessages(db: Database, userId: string): Promise<Fields[]> {
  const { rows } = await sql<{ row: Fields }>`
    select ${sql.raw(tableOf('messages').json)}::jsonb || jsonb_build_object('thread', scope) as row
    from messages join ${sql.raw(SCOPE_READERS)} readers using (scope)
    where user_id = ${userId} and sender_id = ${userId} order by sent_at`.execute(db);
  return rows.map(({ row }) => row);
}

/** Walks the catalogue for all that a user owns. Pass a transaction that sees one snapshot. */
export async function ownTables(
  { db, features: all }: Pick<Services, 'db' | 'features'>,
  userId: string,
): Promise<ExportedTable[]> {
  const tables: ExportedTable[] = [
    { folder: 'other', table: 'messages', rows: await ownMessages(db, userId) },
    { folder: 'account', table: 'clients', rows: await clientsToArchive(db, userId) },
  ];
  for (const folder of OWN_KINDS) {
    for (const table of entitiesIn(folder)) {
      const rows = await readRows(db, OWN_SCOPES[folder](userId), table);
      tables.push({
        folder: folderOf(folder, table),
        table,
        rows: sortBy<AnyRow>(rows, ['date', 'startedAt', 'id']),
      });
    }
  }
  for (const [table, { holder }] of catalogueOf(all)) {
    const [owner] = typeof holder === 'object' && 'user' in holder ? holder.user : [];
    if (!owner || WORKINGS.has(table)) continue;
    const { rows } =
      await sql<Fields>`select * from ${sql.table(table)} where ${sql.ref(owner)} = ${userId}`.execute(
        db,
      );
    tables.push({
      folder: 'other',
      table,
      rows: rows.map((row) => omitBy(row, (_, column) => CREDENTIAL.test(column))),
    });
  }
  return tables.filter(({ rows }) => rows.length > 0);
}
