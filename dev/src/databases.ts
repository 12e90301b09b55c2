import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/coached';

const NO_SUCH_DATABASE = '3D000';

function sibling(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await run(
      sibling(url, 'postgres'),
      `create database ${quotedName(url)} template template0 encoding 'UTF8'`,
    );
  }
}

/** An empty database beside the one that DATABASE_URL names. Disposing of it drops it. */
export async function createThrowawayDatabase(): Promise<{ url: string } & AsyncDisposable> {
  const url = sibling(DATABASE_URL, `coached_throwaway_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  const drop = (): Promise<void> =>
    run(sibling(url, 'postgres'), `drop database ${quotedName(url)} with (force)`);
  return { url, [Symbol.asyncDispose]: drop };
}
