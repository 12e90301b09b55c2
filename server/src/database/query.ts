import { CompiledQuery } from 'kysely';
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
