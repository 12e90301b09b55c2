import { addMs, DAY_MS, HOUR_MS } from '@coached/domain/time/instant';
import { type RawBuilder, sql } from 'kysely';
import { catalogueOf } from '../database/catalogue.ts';
import type { Job } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import { removeFile, removeScratchBefore } from './volume.ts';

/** Long enough for an undo to arrive. */
const KEEP_DELETED_MS = 12 * HOUR_MS;

function isNamed({ features }: Services): RawBuilder<boolean> {
  const tests = [...catalogueOf(features)].flatMap(([table, { media = [] }]) =>
    media.map(
      (column) =>
        sql`exists (select from ${sql.table(table)} where ${sql.ref(column)} = media_files.key)`,
    ),
  );
  return sql`(${sql.join(tests, sql` or `)})`;
}

/** Removes the files that no row names: those abandoned in mid-upload, and those deleted. */
export const sweepMedia: Job<object> = {
  name: 'sweep-media',
  schedule: '40 */4 * * *',
  async run(_, services) {
    const { db, settings, clock } = services;
    const named = isNamed(services);
    const unnamed = sql<boolean>`not ${named}`;
    const files = db.updateTable('mediaFiles');
    await files
      .set({ keptUntil: null })
      .where('keptUntil', 'is not', null)
      .where('contentType', 'is not', null)
      .where(named)
      .execute();
    await files
      .set({ keptUntil: addMs(clock(), KEEP_DELETED_MS) })
      .where('keptUntil', 'is', null)
      .where(unnamed)
      .execute();
    // If a file cannot be removed, its row stays for the next sweep.
    await db.transaction().execute(async (transaction) => {
      const lapsed = await transaction
        .deleteFrom('mediaFiles')
        .where('keptUntil', '<', clock())
        .returning('key')
        .execute();
      for (const { key } of lapsed) await removeFile(settings, key);
    });
    await removeScratchBefore(settings, addMs(clock(), -DAY_MS));
  },
};
