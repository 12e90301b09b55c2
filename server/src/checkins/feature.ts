import { roundOn } from '@coached/domain/checkins/check-in';
import { deleteRow } from '@coached/domain/sync/change';
import type { Feature } from '../feature.ts';
import { commitChanges } from '../sync/commit.ts';
import { readRows } from '../sync/read.ts';

export const checkIns: Feature = {
  effects: {
    // An old answer leaves the working set, so a form that is asked once must not outlive it there.
    async checkInAnswers(writer, scope, changes) {
      const answered = changes.map(({ after }) => after?.id);
      const finished = (await readRows(writer.db, scope, 'checkIns')).filter(
        (checkIn) =>
          checkIn.everyWeeks === 0 && answered.includes(roundOn(checkIn, checkIn.startDate)?.id),
      );
      await commitChanges(
        writer,
        scope,
        finished.map(({ id }) => deleteRow('checkIns', id)),
      );
    },
  },
};
