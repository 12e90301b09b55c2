import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './schema.ts';

const FOLDER = new URL('../../migrations/', import.meta.url);

function sqlMigration(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(FOLDER);
  return Object.fromEntries(files.map((file) => [file, sqlMigration(file)]));
}

/** Runs the missing migrations in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
