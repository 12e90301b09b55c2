import type { Feature } from '../feature.ts';
import { exportHandlers, mountExports } from './exports.ts';
import { importHandlers } from './imports/handlers.ts';
import { dropAbandonedImports, readImportJob, storeImportJob } from './imports/jobs.ts';
import { mountImportFiles } from './imports/upload.ts';

export const transfer: Feature = {
  tables: { imports: { holder: { user: ['userId'] } } },
  jobs: [readImportJob, storeImportJob, dropAbandonedImports],
  handlers: [...importHandlers, ...exportHandlers],
  hasSlowJobs: true,
  async mount(app, services) {
    await mountImportFiles(app, services);
    mountExports(app, services);
  },
};
