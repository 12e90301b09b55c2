import { type CalendarWorkout, logsBeside } from '../programs/overview.ts';
import { addDays, type Day } from '../time/day.ts';
import type { WorkoutLog } from '../workouts/log.ts';

const CATCH_UP_DAYS = 3;

export interface DayOfTraining {
  due: CalendarWorkout[];
  /** What was logged that day beside its own workouts: an extra one, or another day's. */
  logged: WorkoutLog[];
  /** Only today, if it is free, offers the workout just missed. */
  missed: CalendarWorkout | undefined;
  next: CalendarWorkout | undefined;
}

function isOwed({ done, skipped }: CalendarWorkout): boolean {
  return !done && !skipped;
}

function justMissed(workouts: readonly CalendarWorkout[], today: Day): CalendarWorkout | undefined {
  const last = workouts.findLast(({ date }) => date < today);
  if (last?.enrollment.state !== 'active') return undefined;
  return isOwed(last) && last.date >= addDays(today, -CATCH_UP_DAYS) ? last : undefined;
}

export function dayOfTraining(
  workouts: readonly CalendarWorkout[],
  logs: readonly WorkoutLog[],
  day: Day,
  today: Day,
): DayOfTraining {
  const due = workouts.filter(({ date }) => date === day);
  const ofDay = logs.filter(({ date }) => date === day);
  return {
    due,
    logged: logsBeside(due, ofDay),
    missed: day === today && due.length === 0 ? justMissed(workouts, today) : undefined,
    next: workouts.find((each) => each.date > day && each.date >= today && isOwed(each)),
  };
}
