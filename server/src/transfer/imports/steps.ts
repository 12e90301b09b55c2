import { readFile, writeFile } from 'node:fs/promises';
import { isRefusal, Refusal } from '@coached/domain/contract/problem';
import { ownScopes } from '@coached/domain/sync/scope';
import { accountChanged, unknownFile } from '@coached/domain/transfer/problems';
import type { ChosenMatches } from '@coached/domain/transfer/routes';
import { profileOf } from '../../accounts/users.ts';
import { type Writer, writeScopes } from '../../sync/writer.ts';
import { archiveParts, readArchive } from '../archive/read.ts';
import { partsOfFile } from '../files/parts.ts';
import { gatherFile } from '../plans/gather-pool.ts';
import { holdingsOf, planHistory, storeHistory } from '../plans/history.ts';
import type { ImportPlan, Planned, Undoing } from '../plans/plan.ts';
import { withRestoredMedia } from '../plans/restore-media.ts';
import { planRestore } from '../plans/restore.ts';
import { planRoster, storeRoster } from '../plans/roster.ts';
import { storeRestore } from '../plans/store-restore.ts';
import {
  advance,
  type ImportKey,
  importOf,
  type ImportServices,
  pathsOf,
  removeImportFiles,
  runStep,
} from './record.ts';

const UNIQUE_VIOLATION = '23505';

async function planOf(
  services: ImportServices,
  key: ImportKey,
  onProgress: (share: number) => void,
): Promise<Planned> {
  const { db, clock, settings } = services;
  const { userId } = key;
  const { answers } = await importOf(db, key);
  const { upload } = pathsOf(settings, key);
  const parts = await partsOfFile(upload);
  const archived = archiveParts(parts);
  if (archived) return planRestore(services, userId, await readArchive(archived, userId));

  const profile = await profileOf(db, userId);
  try {
    const findings = await gatherFile(
      upload,
      { answers, timezone: profile.timezone, now: clock() },
      onProgress,
    );
    return await planHistory(findings, await holdingsOf(db, userId));
  } catch (error) {
    const sheet = parts.find(({ name = '.csv' }) => name.endsWith('.csv'));
    if (!isRefusal(error, unknownFile) || !sheet || !profile.roles.includes('coach')) throw error;
    return planRoster(db, userId, sheet, answers);
  }
}

/** Reads the upload into a plan and its preview. Nothing of the account changes. */
export function readImport(services: ImportServices, key: ImportKey): Promise<void> {
  return runStep(services, key, 'reading', async (onProgress) => {
    const { plan, preview } = await planOf(services, key, onProgress);
    await writeFile(pathsOf(services.settings, key).plan, JSON.stringify(plan));
    await advance(services.db, key, 'reading', { state: 'ready', preview });
  });
}

function storePlan(
  writer: Writer,
  userId: string,
  plan: ImportPlan,
  matches: ChosenMatches,
): Promise<Undoing> {
  switch (plan.kind) {
    case 'history':
      return storeHistory(writer, userId, plan, matches);
    case 'roster':
      return storeRoster(writer, userId, plan);
    case 'archive':
      return storeRestore(writer, userId, plan);
  }
}

/** Stores the whole plan in one transaction, or none of it. */
export function storeImport(
  services: ImportServices,
  key: ImportKey,
  matches: ChosenMatches,
): Promise<void> {
  const paths = pathsOf(services.settings, key);
  return runStep(services, key, 'storing', async (onProgress) => {
    const plan: ImportPlan = JSON.parse(await readFile(paths.plan, 'utf8'));
    const store = (): Promise<void> =>
      writeScopes(services, ownScopes(key.userId), async (writer) => {
        const undoing = await storePlan(writer, key.userId, plan, matches);
        await advance(writer.db, key, 'storing', { state: 'done', undoing });
      }).catch((error: Error & { code?: string }) => {
        throw error.code === UNIQUE_VIOLATION ? new Refusal(accountChanged) : error;
      });
    await (plan.kind === 'archive'
      ? withRestoredMedia(services, { path: paths.upload, files: plan.media, onProgress }, store)
      : store());
    await removeImportFiles(services.settings, key);
  });
}
