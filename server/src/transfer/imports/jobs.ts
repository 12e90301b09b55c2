import { addMs, DAY_MS } from '@coached/domain/time/instant';
import type { ChosenMatches } from '@coached/domain/transfer/routes';
import type { Job } from '../../jobs/job.ts';
import { dropUnconfirmed, type ImportKey } from './record.ts';
import { readImport, storeImport } from './steps.ts';

export const readImportJob: Job<ImportKey> = {
  name: 'read-import',
  maxAttempts: 2,
  run: (key, services) => readImport(services, key),
};

export const storeImportJob: Job<ImportKey & { matches: ChosenMatches }> = {
  name: 'store-import',
  maxAttempts: 2,
  run: ({ matches, ...key }, services) => storeImport(services, key, matches),
};

export const dropAbandonedImports: Job<never> = {
  name: 'drop-abandoned-imports',
  schedule: '25 * * * *',
  run: (_, services) => dropUnconfirmed(services, { before: addMs(services.clock(), -DAY_MS) }),
};
