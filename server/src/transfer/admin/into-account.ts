import { copyFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Refusal } from '@coached/domain/contract/problem';
import type { Clock } from '@coached/domain/time/instant';
import type { ImportPreview } from '@coached/domain/transfer/preview';
import { importMovedOn } from '@coached/domain/transfer/problems';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import type { FileImport } from '@coached/domain/transfer/routes';
import type { Database } from '../../database/schema.ts';
import { placeFile, scratchFolder } from '../../media/volume.ts';
import { accountAt } from '../../operating/accounts.ts';
import { connectAdmin } from '../../operating/connect.ts';
import { readStorageSettings } from '../../settings.ts';
import {
  advance,
  type ImportKey,
  importOf,
  type ImportServices,
  newImport,
  uploadKeyOf,
} from '../imports/record.ts';
import { readImport, storeImport } from '../imports/steps.ts';
import { requireAnswers } from './options.ts';

interface ImportCommand {
  path: string;
  address: string;
  answers: ImportAnswers;
}

async function stage(
  services: ImportServices,
  userId: string,
  { path, answers }: ImportCommand,
): Promise<ImportKey> {
  const key = await newImport(services, userId, {
    name: basename(path),
    bytes: (await stat(path)).size,
  });
  await using scratch = await scratchFolder(services.settings);
  const copy = join(scratch.path, 'sent');
  await copyFile(path, copy);
  await placeFile(services.settings, copy, uploadKeyOf(key));
  await advance(services.db, key, 'uploading', { state: 'reading', answers });
  return key;
}

async function previewOnce(
  db: Database,
  key: ImportKey,
  reached: FileImport['state'],
): Promise<ImportPreview> {
  const { state, preview, problem } = await importOf(db, key);
  if (state === reached && preview) return preview;
  throw new Refusal({ ...importMovedOn, ...(problem && { message: problem }) });
}

/** Takes the steps that the screen does, so that the user finds the import there and can undo it. */
export async function importIntoAccount(
  command: ImportCommand,
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): Promise<object> {
  await using services = await connectAdmin(readStorageSettings(environment), clock);
  const { db } = services;
  const userId = await accountAt(db, command.address);
  const key = await stage(services, userId, command);
  await readImport(services, key);
  requireAnswers(await previewOnce(db, key, 'ready'), command.answers);
  await advance(db, key, 'ready', { state: 'storing' });
  await storeImport(services, key, []);
  const preview = await previewOnce(db, key, 'done');
  return {
    imported: Object.fromEntries(preview.tallies.map((tally) => [tally.of, tally.count])),
    skipped: preview.skipped,
  };
}
