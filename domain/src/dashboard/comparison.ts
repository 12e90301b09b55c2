import { difference, pick, range, sortBy, uniq } from 'es-toolkit';
import type { CalendarWorkout } from '../programs/overview.ts';
import { type Prescription, type SetTarget, setTargets } from '../programs/prescription.ts';
import type { Day } from '../time/day.ts';
import type { LoggedExercise, WorkoutLog } from '../workouts/log.ts';
import { isWorking, type LoggedSet } from '../workouts/set.ts';

export interface ComparedSet {
  number: number;
  target: (SetTarget & { amrap: boolean }) | undefined;
  done: LoggedSet | undefined;
  /** It was left out, or was done with less than was asked. */
  isShort: boolean;
}

export interface ComparedExercise {
  id: string;
  planned: Prescription | undefined;
  logged: LoggedExercise | undefined;
  /** Working sets only. */
  sets: ComparedSet[];
}

/** Loads are rounded to the plates at hand, so a little under is not short. */
const LOAD_SLACK_KG = 1.5;

function fallsShort(target: SetTarget, done: LoggedSet, { load }: LoggedExercise): boolean {
  const lighterKg =
    ((target.weightKg ?? NaN) - (done.weightKg ?? 0)) * (load === 'assisted' ? -1 : 1);
  const amounts = [
    [done.reps, target.targetReps],
    [done.seconds, target.targetSeconds],
    [done.distanceMeters, target.targetMeters],
  ];
  return lighterKg > LOAD_SLACK_KG || amounts.some(([made = Infinity, asked = 0]) => made < asked);
}

function compareSets(
  planned: Prescription | undefined,
  logged: LoggedExercise | undefined,
): ComparedSet[] {
  const targets = planned ? setTargets(planned) : [];
  const working = logged?.sets.filter(isWorking) ?? [];
  return range(Math.max(targets.length, working.length)).map((index) => {
    const [target, done] = [targets[index], working[index]];
    const amrap =
      planned?.amrap === 'all' || (planned?.amrap === 'last' && index === targets.length - 1);
    return {
      number: index + 1,
      target: target && { ...target, amrap },
      done,
      isShort: target !== undefined && (!done || !logged || fallsShort(target, done, logged)),
    };
  });
}

/** What was planned beside what was done, set by set. Exercises that the client added come last. */
export function compareWorkout(
  items: readonly Prescription[],
  exercises: readonly LoggedExercise[],
): ComparedExercise[] {
  return uniq([...items, ...exercises].map(({ id }) => id)).map((id) => {
    const planned = items.find((item) => item.id === id);
    const logged = exercises.find((exercise) => exercise.id === id);
    return { id, planned, logged, sets: compareSets(planned, logged) };
  });
}

export interface ReviewedWorkout {
  id: string;
  title: string;
  date: Day;
  planned: CalendarWorkout | undefined;
  log: WorkoutLog | undefined;
}

/** Every workout that was planned for one of these days or done on one, in order. */
export function workoutsOfDays(
  days: readonly Day[],
  calendar: readonly CalendarWorkout[],
  logs: readonly WorkoutLog[],
): ReviewedWorkout[] {
  const byWorkout = new Map(logs.map((log) => [log.scheduledWorkoutId, log]));
  const named = (
    of: CalendarWorkout | WorkoutLog,
  ): Pick<ReviewedWorkout, 'id' | 'title' | 'date'> => pick(of, ['id', 'title', 'date']);
  const scheduled = calendar.map((planned) => ({
    ...named(planned),
    planned,
    log: byWorkout.get(planned.id),
  }));
  const extra = difference(
    logs,
    scheduled.flatMap(({ log }) => log ?? []),
  ).map((log) => ({ ...named(log), planned: undefined, log }));
  const within = [...scheduled, ...extra].filter(
    ({ date, log }) => days.includes(date) || (log && days.includes(log.date)),
  );
  return sortBy(within, ['date']);
}
