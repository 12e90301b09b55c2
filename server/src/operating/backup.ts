import { execFile } from 'node:child_process';
import { cp, glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { addMs, DAY_MS, type Instant } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import { DELETED_FOLDER } from '../accounts/deletion/deleted.ts';
import { eraseAccount } from '../accounts/deletion/erase.ts';
import { migrate } from '../database/migrate.ts';
import { INCOMING } from '../media/volume.ts';
import type { AdminServices } from './connect.ts';
import { AdminError } from './error.ts';

const KEEP_MS = 30 * DAY_MS;
const DUMP = 'database.dump';
const MEDIA = 'media';
/** The hashed ids of the accounts that had been deleted. */
const DELETED = 'deleted-accounts.txt';

function nameFor(moment: Instant): string {
  return `coached-${moment.replaceAll(/[:.]/g, '-')}`;
}

const ANY_BACKUP = 'coached-????-??-??T*Z';

/** The password goes by the environment, since other users of a machine can read a command's arguments. */
async function runTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
): Promise<void> {
  const address = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(address.password && { PGPASSWORD: decodeURIComponent(address.password) }),
  };
  address.password = '';
  await promisify(execFile)(
    tool,
    ['--no-owner', '--no-privileges', `--dbname=${address.href}`, ...args],
    { env },
  );
}

/** The database goes first: a deleted file lingers for hours, so the copy has all that the dump names. */
export async function backUp(
  { db, clock, settings }: AdminServices,
  folder: string,
): Promise<string> {
  const target = join(folder, nameFor(clock()));
  const partial = `${target}.partial`;
  await mkdir(partial, { recursive: true, mode: 0o700 });
  await runTool('pg_dump', settings.databaseUrl, [
    '--format=custom',
    `--file=${join(partial, DUMP)}`,
  ]);
  await mkdir(settings.mediaFolder, { recursive: true });
  await cp(settings.mediaFolder, join(partial, MEDIA), {
    recursive: true,
    dereference: true,
    // Uploads under way come and go while it is being copied.
    filter: (path) => path !== join(settings.mediaFolder, INCOMING),
  });
  const deleted = await db.selectFrom('deletedAccounts').select('idHash').execute();
  await writeFile(
    join(partial, DELETED),
    deleted.map(({ idHash }) => idHash.toString('hex')).join('\n'),
  );
  await rename(partial, target);

  for await (const name of glob(`${ANY_BACKUP}{,.partial}`, { cwd: folder })) {
    if (name < nameFor(addMs(clock(), -KEEP_MS))) await rm(join(folder, name), { recursive: true });
  }
  return target;
}

/** Erases whoever the media folder, or any backup in a folder, knows to have been deleted. */
async function eraseAgain(services: AdminServices, folder: string): Promise<void> {
  const lists = await Array.fromAsync(glob(join(ANY_BACKUP, DELETED), { cwd: folder }), (file) =>
    readFile(join(folder, file), 'utf8'),
  );
  const marked = await Array.fromAsync(
    glob('*', { cwd: join(services.settings.mediaFolder, DELETED_FOLDER) }),
  );
  const { rows } = await sql<{ id: string }>`
    select id from users
    where encode(sha256(id::text::bytea), 'hex') = any(${[...marked, ...lists.join('\n').split('\n')]})`.execute(
    services.db,
  );
  for (const { id } of rows) await eraseAccount(services, id);
}

/** It overwrites nothing. The new epoch makes each device send again what it wrote since. */
export async function restore(services: AdminServices, backup: string): Promise<void> {
  const { db, settings } = services;
  if ((await db.introspection.getTables()).length > 0)
    throw new AdminError('That database is in use. Set DATABASE_URL to an empty one.');
  await cp(join(backup, MEDIA), settings.mediaFolder, { recursive: true, force: false });
  await runTool('pg_restore', settings.databaseUrl, ['--single-transaction', join(backup, DUMP)]);
  await migrate(db);
  await db
    .updateTable('scopes')
    .set({ epoch: sql`gen_random_uuid()` })
    .execute();
  for (const table of ['sessions', 'signInCodes'] as const) await db.deleteFrom(table).execute();
  await eraseAgain(services, dirname(backup));
}
