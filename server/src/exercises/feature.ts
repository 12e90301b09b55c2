import { exerciseIdsIn } from '@coached/domain/programs/program';
import { createRow } from '@coached/domain/sync/change';
import { idIn, kindOf } from '@coached/domain/sync/scope';
import { difference, uniq } from 'es-toolkit';
import { profileOf } from '../accounts/users.ts';
import type { Feature } from '../feature.ts';
import { enqueue } from '../jobs/job.ts';
import { commitChanges } from '../sync/commit.ts';
import { readExercises, shareExercise } from './copies.ts';

export const exercises: Feature = {
  jobs: [shareExercise],
  effects: {
    async exercises({ db }, scope, changes) {
      if (kindOf(scope) !== 'account') return;
      for (const { id } of changes.flatMap(({ before, after }) => after ?? before ?? []))
        await enqueue(db, shareExercise, { coachId: idIn(scope), id }, { key: `${scope} ${id}` });
    },
    // Tailoring can bring in an exercise of which the client has no copy.
    async scheduledWorkouts(writer, scope, changes) {
      const added = changes.flatMap(({ before, after }) =>
        before && after ? difference(exerciseIdsIn([after]), exerciseIdsIn([before])) : [],
      );
      const coachId = added.length > 0 && (await profileOf(writer.db, idIn(scope))).coachId;
      if (!coachId) return;
      const copies = await readExercises(writer.db, coachId, uniq(added));
      await commitChanges(
        writer,
        scope,
        copies.map((exercise) => createRow('exercises', exercise)),
      );
    },
  },
};
