import { work } from '@coached/content/programs/blocks';
import { defineProgram, workout } from '@coached/content/programs/notation';
import { defaultWeekdays } from '@coached/domain/programs/schedule';
import { createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addDays } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { enrollClients } from '@coached/server/programs/enrollments';
import { readProgram } from '@coached/server/programs/source';
import { readRows } from '@coached/server/sync/read';
import { writeScopes } from '@coached/server/sync/writer';
import { v7 as newId } from 'uuid';
import { at, commit, type Demo, type Member } from '../demo/step.ts';

const coachsOwn = defineProgram({
  id: 'back-from-a-break',
  title: 'Back from a Break',
  description: 'Three easy weeks for clients who return after illness or a long holiday.',
  level: 'beginner',
  goal: 'general',
  equipment: 'gym',
  coverExerciseId: 'kettlebell-goblet-squat',
  progression: { lift: ['2x10', '3x10', '3x8'] },
  notesFromWeek: {
    1: 'Use half of your old weights.',
    2: 'Use two thirds of your old weights.',
    3: 'Nearly back to normal. Tell me how it felt.',
  },
  week: ({ lift }) => [
    workout([1], 'Squat and push', [
      work('goblet-squat', lift, 90),
      work('bench-press', lift, 120),
      work('plank', '2x30s', 60),
    ]),
    workout([4], 'Hinge and pull', [
      work('romanian-deadlift', lift, 120),
      work('lat-pulldown', lift, 90),
      work('dead-bug', lift, 60),
    ]),
  ],
});

/** The coach assigns the member's program again each time that it ends. */
async function keepEnrolled({ services, coachId }: Demo, member: Member): Promise<void> {
  const { id, programId, timezone, joinedOn, today } = member;
  if (!programId) return;
  const { program, days } = await readProgram(services.db, coachId, programId);
  const enrollments = await readRows(services.db, clientScope(id), 'enrollments');
  const first = enrollments
    .map((each) => addDays(each.startDate, each.weeks * 7))
    .reduce(later, joinedOn);
  for (
    let startDate = first;
    startDate <= today;
    startDate = addDays(startDate, program.weeks * 7)
  ) {
    const timetable = { startDate, weekdays: defaultWeekdays(days, startDate), time: '18:00' };
    const placing = { actorId: coachId, clientIds: [id], timetable, pauseCurrent: true };
    await writeScopes(
      at(services, instantAt(timezone, startDate, '00:00')),
      [clientScope(id)],
      (writer) => enrollClients(writer, { ...placing, programId, enrollmentId: newId() }),
    );
  }
}

export async function assignPrograms(demo: Demo): Promise<void> {
  const scope = accountScope(demo.coachId);
  if ((await readRows(demo.services.db, scope, 'programs')).length === 0) {
    const days = coachsOwn.days.map((day) => createRow('programDays', day));
    await commit(demo.services, scope, [
      createRow('programs', { ...coachsOwn.program, outline: null }),
      ...days,
    ]);
  }
  await Promise.all(demo.members.map((member) => keepEnrolled(demo, member)));
}
