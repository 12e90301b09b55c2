import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { importMovedOn } from '@coached/domain/transfer/problems';
import type { FastifyInstance } from 'fastify';
import { enqueue } from '../../jobs/job.ts';
import { mountUploads } from '../../media/uploads.ts';
import { placeFile, scratchFolder } from '../../media/volume.ts';
import type { Services } from '../../services.ts';
import { readImportJob } from './jobs.ts';
import { advance } from './record.ts';

export const IMPORT_FILES_PATH = '/api/import-files/';

export async function mountImportFiles(app: FastifyInstance, services: Services): Promise<void> {
  const { db, settings } = services;
  await mountUploads(app, services, IMPORT_FILES_PATH, async (signed, body, bytes) => {
    const [, userId, id] = /^(.+)\/imports\/(.+)$/.exec(signed) ?? [];
    if (!userId || !id) throw new Refusal(noAccess);
    const key = { userId, id };
    await db
      .selectFrom('imports')
      .select('id')
      .where((where) =>
        where.and({ ...key, state: 'uploading', bytes: Number.isInteger(bytes) ? bytes : -1 }),
      )
      .executeTakeFirstOrThrow(() => new Refusal(importMovedOn));

    await using scratch = await scratchFolder(settings);
    const sent = join(scratch.path, 'sent');
    await pipeline(body, createWriteStream(sent));
    await db.transaction().execute(async (transaction) => {
      await advance(transaction, key, 'uploading', { state: 'reading' });
      await placeFile(settings, sent, signed);
      await enqueue(transaction, readImportJob, key);
    });
  });
}
