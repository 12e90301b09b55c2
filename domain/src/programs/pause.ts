import { day, record, rowId } from '../contract/fields.ts';
import { defineAction } from '../sync/action.ts';
import { type Change, editRow } from '../sync/change.ts';
import type { Day } from '../time/day.ts';
import { comingWorkouts, type Plan, PLAN_TABLES } from './plan.ts';

/** Takes the coming workouts off the calendar. Earlier ones stay, so a miss stays a miss. */
export function pauseFrom(plan: Plan, enrollmentId: string, from: Day): Change[] {
  const coming = comingWorkouts(plan, from).filter((each) => each.enrollmentId === enrollmentId);
  if (coming.length === 0) return [];
  return [
    editRow('enrollments', enrollmentId, { state: 'paused', stateFrom: from }),
    ...coming.map(({ id }) => editRow('scheduledWorkouts', id, { date: null })),
  ];
}

export const pauseEnrollment = defineAction({
  summary: 'Pause a program from a day on',
  input: record({ enrollmentId: rowId, from: day }),
  by: ['owner', 'coach'],
  reads: PLAN_TABLES,
  subject: ({ enrollmentId }) => enrollmentId,
  run: (plan, { enrollmentId, from }) => pauseFrom(plan, enrollmentId, from),
});
