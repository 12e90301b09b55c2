import type { Tables } from '../sync/action.ts';
import type { Day } from '../time/day.ts';
import { completedIds } from '../workouts/log.ts';
import type { Enrollment, ScheduledWorkout } from './enrollment.ts';

export const PLAN_TABLES = ['enrollments', 'scheduledWorkouts', 'workoutLogs'] as const;

/** What one person is to do, and has lately done. */
export type Plan = Tables<(typeof PLAN_TABLES)[number]>;

/** The workouts that have not happened: dated `from` or later, neither done nor skipped. */
export function comingWorkouts(plan: Plan, from: Day): ScheduledWorkout[] {
  const done = completedIds(plan.workoutLogs);
  return plan.scheduledWorkouts.filter(
    ({ id, date, skipped }) => date !== null && date >= from && !skipped && !done.has(id),
  );
}

/** The enrollments that would lose workouts to a plan that starts on that day. */
export function enrollmentsInTheWay(plan: Plan, from: Day): Enrollment[] {
  const ids = new Set(comingWorkouts(plan, from).map(({ enrollmentId }) => enrollmentId));
  return plan.enrollments.filter(({ id }) => ids.has(id));
}

/** Every change to one plan shares its subject, so that a move and a later pause arrive in order. */
export function enrollmentIdOf(workoutId: string): string {
  return workoutId.split(':')[0] ?? workoutId;
}
