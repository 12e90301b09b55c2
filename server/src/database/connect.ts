import { toInstant } from '@coached/domain/time/instant';
import type { FastifyBaseLogger } from 'fastify';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { preparing } from './preparing.ts';
import type { Database, Tables } from './schema.ts';

const POOL_SIZE = 12;

export interface Connection extends AsyncDisposable {
  db: Database;
  pool: pg.Pool;
}

/** Days and instants stay strings; left alone, pg would make a day a Date in the server's zone. */
function columnTypes(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(TIMESTAMPTZ, toInstant);
  types.setTypeParser(INT8, Number);
  return types;
}

export function connectDatabase(url: string, log: Pick<FastifyBaseLogger, 'warn'>): Connection {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    pipeline: true,
    types: columnTypes(),
    // Compiling a query takes longer than any of ours takes to run.
    options: '-c jit=off -c timezone=UTC',
  });
  const warn = (err: Error): void => log.warn({ err }, 'A database connection failed');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool, [Symbol.asyncDispose]: () => pool.end() };
}
