import { CompiledQuery } from 'kysely';
import { UNREAD } from './pipelining.ts';
import type { Database } from './schema.ts';

/** Runs SQL that was put together from declarations, with `$1`-style parameters. */
export async function query<Result>(
  db: Database,
  text: string,
  values: unknown[],
): Promise<Result[]> {
  const { rows } = await db.executeQuery<Result>(CompiledQuery.raw(text, values));
  return rows;
}

/** The same, where no result is wanted. In a transaction, it is the next statement that fails for it. */
export async function send(db: Database, text: string, values: unknown[]): Promise<void> {
  await query(db, UNREAD + text, values);
}
