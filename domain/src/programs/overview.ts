import { sortBy } from 'es-toolkit';
import { addDays, type Day } from '../time/day.ts';
import {
  type Enrollment,
  type ScheduledWorkout,
  type EnrollmentStanding,
  standingOf,
} from './enrollment.ts';
import type { Plan } from './plan.ts';

/** A workout on the calendar, with what became of it. */
export interface CalendarWorkout extends ScheduledWorkout {
  date: Day;
  enrollment: Enrollment;
  done: boolean;
  logId: string | undefined;
}

export interface PlanOverview {
  /** In order of date. */
  workouts: CalendarWorkout[];
  enrollments: (Enrollment & { standing: EnrollmentStanding })[];
}

/** Today, unless today's workout is already done or skipped. */
export function firstFreeDay(workouts: readonly CalendarWorkout[], today: Day): Day {
  const isTaken = workouts.some(({ date, done, skipped }) => date === today && (done || skipped));
  return isTaken ? addDays(today, 1) : today;
}

export function planOverview(plan: Plan, today: Day): PlanOverview {
  const logIds = new Map(plan.workoutLogs.map((log) => [log.scheduledWorkoutId, log.id]));
  const byId = new Map(plan.enrollments.map((enrollment) => [enrollment.id, enrollment]));
  const workouts = plan.scheduledWorkouts.flatMap(({ date, ...workout }) => {
    const enrollment = byId.get(workout.enrollmentId);
    const logId = logIds.get(workout.id);
    return date && enrollment
      ? { ...workout, date, enrollment, logId, done: logId !== undefined }
      : [];
  });
  return {
    workouts: sortBy(workouts, ['date', 'time', 'id']),
    enrollments: sortBy(plan.enrollments, ['startDate', 'id']).map((enrollment) => ({
      ...enrollment,
      standing: standingOf(enrollment, plan.scheduledWorkouts, today),
    })),
  };
}
