import type { Claim } from '@coached/domain/contract/route';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { unionBy } from 'es-toolkit';
import type { Database } from '../database/schema.ts';
import type { Job } from '../jobs/job.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRows } from '../sync/read.ts';
import { writeAs } from '../sync/writer.ts';

/** A coach's own exercises and versions, and for the other ids, the library's. */
export async function readExercises(
  db: Database,
  coachId: string,
  ids: readonly string[],
): Promise<Exercise[]> {
  const where = { field: 'id', anyOf: ids } as const;
  const own = await readRows(db, accountScope(coachId), 'exercises', where);
  return unionBy(own, await readRows(db, LIBRARY, 'exercises', where), ({ id }) => id);
}

/** Brings up to date the copy that each of a coach's clients has of one exercise. */
export const shareExercise: Job<{ coachId: string; id: string }> = {
  name: 'share-exercise',
  async run({ coachId, id }, services) {
    const holders = await services.db
      .selectFrom('profiles')
      .innerJoin('exercises', 'exercises.scope', 'profiles.scope')
      .select('profiles.scope')
      .where('coachId', '=', coachId)
      .where('exercises.id', '=', id)
      .execute();
    const claims = holders.map(({ scope }): Claim => ({ scope, as: ['coach'] }));
    await writeAs(services, { userId: coachId, claims }, async (writer) => {
      const copies = (await readExercises(writer.db, coachId, [id])).map((exercise) =>
        createRow('exercises', exercise),
      );
      for (const { scope } of holders) await commitChanges(writer, scope, copies);
    });
  },
};
