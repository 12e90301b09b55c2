import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { noAccess, Refusal, serverError } from '@coached/domain/contract/problem';
import type { Instant } from '@coached/domain/time/instant';
import { fileTooLarge, MAX_IMPORT_BYTES } from '@coached/domain/transfer/limits';
import { importMovedOn } from '@coached/domain/transfer/problems';
import type { FileImport } from '@coached/domain/transfer/routes';
import { clamp, mapValues, throttle } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import type { Database } from '../../database/schema.ts';
import type { StorageSettings } from '../../settings.ts';
import type { WriterServices } from '../../sync/writer.ts';
import type { Undoing } from '../plans/plan.ts';

/** The admin command has only these, and no server. */
export type ImportServices = WriterServices & { settings: StorageSettings };

export interface ImportKey {
  id: string;
  userId: string;
}

type State = FileImport['state'];

const SHOWN = [
  'id',
  'name',
  'createdAt',
  'state',
  'percent',
  'answers',
  'preview',
  'problem',
] as const;
const PROGRESS_EVERY_MS = 300;

export function uploadKeyOf({ userId, id }: ImportKey): string {
  return `${userId}/imports/${id}`;
}

export function pathsOf(
  settings: StorageSettings,
  key: ImportKey,
): { upload: string; plan: string } {
  const path = join(settings.mediaFolder, uploadKeyOf(key));
  return { upload: path, plan: `${path}.plan` };
}

export async function removeImportFiles(settings: StorageSettings, key: ImportKey): Promise<void> {
  for (const path of Object.values(pathsOf(settings, key))) await rm(path, { force: true });
}

export function importOf(db: Database, { id, userId }: ImportKey): Promise<FileImport> {
  return db
    .selectFrom('imports')
    .select(SHOWN)
    .where((where) => where.and({ id, userId }))
    .$castTo<FileImport>()
    .executeTakeFirstOrThrow(() => new Refusal(noAccess));
}

/** Moves an import on from one state, so that no step can happen twice. */
export function advance(
  db: Database,
  { id, userId }: ImportKey,
  from: State,
  {
    state,
    ...details
  }: { state: State; undoing?: Undoing } & Partial<
    Pick<FileImport, 'answers' | 'preview' | 'problem'>
  >,
): Promise<FileImport> {
  return db
    .updateTable('imports')
    .set({ state, percent: 0, ...mapValues(details, (value) => JSON.stringify(value)) })
    .where((where) => where.and({ id, userId, state: from }))
    .returning(SHOWN)
    .$castTo<FileImport>()
    .executeTakeFirstOrThrow(() => new Refusal(importMovedOn));
}

/** Drops the imports that were never confirmed, with their files. */
export async function dropUnconfirmed(
  { db, settings }: ImportServices,
  which: { userId: string } | { before: Instant },
): Promise<void> {
  const dropped = await db
    .deleteFrom('imports')
    .where('state', 'in', ['uploading', 'reading', 'ready', 'failed'])
    .where((where) =>
      'userId' in which
        ? where('userId', '=', which.userId)
        : where('createdAt', '<', which.before),
    )
    .returning(['id', 'userId'])
    .execute();
  for (const key of dropped) await removeImportFiles(settings, key);
}

/** An account has one unconfirmed import at a time, which bounds the room that its files take. */
export async function newImport(
  services: ImportServices,
  userId: string,
  file: { name: string; bytes: number },
): Promise<ImportKey> {
  if (file.bytes > MAX_IMPORT_BYTES) throw new Refusal(fileTooLarge);
  await dropUnconfirmed(services, { userId });
  const key = { id: newId(), userId };
  await services.db
    .insertInto('imports')
    .values({ ...key, ...file, createdAt: services.clock(), state: 'uploading' })
    .execute();
  return key;
}

/** Runs one step, noting its progress. If it fails, the import says why, and its files go. */
export async function runStep(
  { db, settings, log }: ImportServices,
  key: ImportKey,
  state: State,
  step: (onProgress: (share: number) => void) => Promise<unknown>,
): Promise<void> {
  const current = db.updateTable('imports').where((where) => where.and({ id: key.id, state }));
  const onProgress = throttle((share: number) => {
    current
      .set({ percent: clamp(Math.floor(share * 100), 0, 100) })
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'Could not note progress'));
  }, PROGRESS_EVERY_MS);
  try {
    await step(onProgress).finally(onProgress.cancel);
  } catch (err) {
    if (!(err instanceof Refusal)) log.error({ err }, 'An import failed');
    const problem = err instanceof Refusal ? err.problem : serverError;
    await current.set({ state: 'failed', problem: JSON.stringify(problem.message) }).execute();
    await removeImportFiles(settings, key);
  }
}
