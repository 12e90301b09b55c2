import { pick } from 'es-toolkit';
import type { Exercise } from '../exercises/exercise.ts';
import type { ScheduledWorkout } from '../programs/enrollment.ts';
import type { Prescription } from '../programs/prescription.ts';
import type { Day } from '../time/day.ts';
import { HOUR_MS, type Instant, later, msBetween } from '../time/instant.ts';
import type { LoggedExercise, WorkoutLog } from './log.ts';
import { type LoggedSet, type SetField, setFields, type SetValues } from './set.ts';

export interface RunningSet {
  id: string;
  values: SetValues;
  /** What was typed where it could not be read, kept so that it is still there to correct. */
  unreadable: Partial<Record<SetField, string>>;
  doneAt: Instant | null;
}

export interface RunningExercise {
  prescription: Prescription;
  exercise: Exercise;
  lastSets: LoggedSet[];
  sets: RunningSet[];
}

/** A workout in progress. It holds copies, so no edit of the plan changes it under the lifter. */
export interface RunningWorkout {
  /** Becomes the log's id. */
  id: string;
  date: Day;
  startedAt: Instant;
  title: string;
  scheduledWorkoutId: string | null;
  exercises: RunningExercise[];
  /** The prescription of the exercise on screen, once the lifter has chosen or begun one. */
  openId: string | null;
  rest: { endsAt: Instant; seconds: number } | null;
}

export interface Start {
  id: string;
  now: Instant;
  today: Day;
  exerciseOf(exerciseId: string): Exercise | undefined;
  lastSetsOf(exerciseId: string): LoggedSet[];
}

/** After this long without a set, the lifter has left without finishing. */
const WALKED_AWAY_MS = 3 * HOUR_MS;

function proposedValues(prescription: Prescription, last: LoggedSet | undefined): SetValues {
  return {
    weightKg: prescription.weightKg ?? last?.weightKg,
    reps: prescription.targetReps ?? last?.reps,
    seconds: prescription.targetSeconds ?? last?.seconds,
    distanceMeters: prescription.targetMeters ?? last?.distanceMeters,
  };
}

function beginExercise(prescription: Prescription, start: Start): RunningExercise[] {
  const exercise = start.exerciseOf(prescription.exerciseId);
  if (!exercise) return [];
  const lastSets = start.lastSetsOf(exercise.id).filter((set) => set.kind !== 'warmup');
  const sets = Array.from({ length: prescription.sets }, (_, index) => ({
    id: `${prescription.id}:${index + 1}`,
    values: pick(
      proposedValues(prescription, lastSets[index] ?? lastSets.at(-1)),
      setFields(exercise),
    ),
    unreadable: {},
    doneAt: null,
  }));
  return [{ prescription, exercise, lastSets, sets }];
}

export function beginWorkout(scheduled: ScheduledWorkout, start: Start): RunningWorkout {
  return {
    id: start.id,
    date: start.today,
    startedAt: start.now,
    title: scheduled.title,
    scheduledWorkoutId: scheduled.id,
    exercises: scheduled.items.flatMap((prescription) => beginExercise(prescription, start)),
    openId: null,
    rest: null,
  };
}

export function progressOf(workout: RunningWorkout): { done: number; total: number } {
  const sets = workout.exercises.flatMap((exercise) => exercise.sets);
  return { done: sets.filter((set) => set.doneAt).length, total: sets.length };
}

function loggedExercise({ prescription, exercise, sets }: RunningExercise): LoggedExercise {
  return {
    id: prescription.id,
    exerciseId: exercise.id,
    ...pick(exercise, ['name', 'measure', 'load']),
    sets: sets.filter((set) => set.doneAt).map(({ id, values }) => ({ id, ...values })),
  };
}

/** The log of the ticked sets. A workout left open for hours ends at its last set. */
export function toLog(workout: RunningWorkout, now: Instant): WorkoutLog {
  const lastSetAt = workout.exercises
    .flatMap((exercise) => exercise.sets)
    .reduce((latest, set) => later(latest, set.doneAt ?? latest), workout.startedAt);
  return {
    ...pick(workout, ['id', 'date', 'startedAt', 'title', 'scheduledWorkoutId']),
    endedAt: msBetween(lastSetAt, now) > WALKED_AWAY_MS ? lastSetAt : later(now, lastSetAt),
    source: 'manual',
    note: '',
    exercises: workout.exercises.map(loggedExercise).filter(({ sets }) => sets.length > 0),
  };
}
