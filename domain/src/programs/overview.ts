import { sortBy } from 'es-toolkit';
import { distinctWorkouts } from '../devices/duplicates.ts';
import { addDays, type Day } from '../time/day.ts';
import type { WorkoutLog } from '../workouts/log.ts';
import { dayMark, type DayMark } from './adherence.ts';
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

export type StandingEnrollment = Enrollment & { standing: EnrollmentStanding };

export interface PlanOverview {
  /** In order of date. */
  workouts: CalendarWorkout[];
  enrollments: StandingEnrollment[];
}

/** Today, unless today's workout is already done or skipped. */
export function firstFreeDay(workouts: readonly CalendarWorkout[], today: Day): Day {
  const isTaken = workouts.some(({ date, done, skipped }) => date === today && (done || skipped));
  return isTaken ? addDays(today, 1) : today;
}

/** It has begun, and is paused until a date. */
export function isOnBreak({ standing, startDate }: StandingEnrollment, today: Day): boolean {
  return standing === 'upcoming' && startDate <= today;
}

/** The day from which its workouts would be laid out again. A paused one has none on the calendar. */
export function replanStart(
  { standing, stateFrom }: StandingEnrollment,
  workouts: readonly CalendarWorkout[],
  today: Day,
): Day | undefined {
  if (standing === 'paused') return undefined;
  return standing === 'upcoming' ? stateFrom : firstFreeDay(workouts, today);
}

/** The logs that none of these workouts stands for, each activity once. */
export function logsBeside(
  workouts: readonly CalendarWorkout[],
  logs: readonly WorkoutLog[],
): WorkoutLog[] {
  const logIds = new Set(workouts.map(({ logId }) => logId));
  return distinctWorkouts(logs).filter(({ id }) => !logIds.has(id));
}

/** On a person's own calendar, a free day on which they trained is done too. */
export function calendarMark(
  workouts: readonly CalendarWorkout[],
  logs: readonly WorkoutLog[],
  day: Day,
  today: Day,
): DayMark {
  const mark = dayMark(workouts, day, today);
  return mark === 'rest' && logs.some(({ date }) => date === day) ? 'done' : mark;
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
