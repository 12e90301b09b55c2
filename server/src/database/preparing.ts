import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { pipelining } from './pipelining.ts';

const MAX_PREPARED = 500;

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call. This names each
 * distinct statement, so that a connection plans it once.
 */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `q${names.size}`);
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const run = pipelining(client);
      // A statement without parameters may be several, which cannot be prepared.
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        run({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return {
        // Kysely's other overload is for cursors, which nothing here uses.
        query: query as unknown as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
  };
}
