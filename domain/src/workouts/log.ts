import { sumBy, uniqBy } from 'es-toolkit';
import {
  choice,
  day,
  decimal,
  flag,
  type Infer,
  instant,
  integer,
  list,
  record,
  requiredText,
  rowId,
  sparse,
  text,
} from '../contract/fields.ts';
import { exerciseFacts } from '../exercises/exercise.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import { quantitySchema } from '../units/quantity.ts';
import { counts, isWorking, loggedSet, MAX_SETS_PER_EXERCISE, rpe, SET_QUANTITIES } from './set.ts';

export const MAX_EXERCISES_PER_WORKOUT = 60;

export const EFFORTS = [1, 2, 3, 4, 5] as const;

export const workoutNote = text(2000);
export const exerciseNote = text(500);

/** What was asked: so many working sets of at least so many reps. */
export const loggedTarget = record({
  sets: integer(1, MAX_SETS_PER_EXERCISE),
  reps: quantitySchema(SET_QUANTITIES.reps),
  weightKg: quantitySchema(SET_QUANTITIES.weightKg).optional(),
  rpe: rpe.optional(),
});

const loggedExercise = record({
  /** The id of the prescription that it answers, where there was one. */
  id: rowId,
  exerciseId: rowId,
  ...exerciseFacts,
  sets: list(sparse(loggedSet), MAX_SETS_PER_EXERCISE),
  target: loggedTarget.optional(),
  /** Neighbours with the same group were a superset or circuit. */
  group: rowId.optional(),
  perSide: flag.optional(),
  restSeconds: integer(0, 1800).optional(),
  note: exerciseNote.optional(),
});

/** The app or device that recorded a workout, and what it measured. */
const origin = record({
  source: requiredText(40),
  device: requiredText(60).optional(),
  kcal: decimal(0, 20_000).optional(),
  distanceMeters: decimal(0, 2_000_000).optional(),
});

const schema = record({
  id: rowId,
  /** The lifter's own day when the workout began. */
  date: day,
  startedAt: instant,
  endedAt: instant,
  title: requiredText(100),
  source: choice(['manual', 'watch', 'device', 'import']),
  /** Null for a workout that was logged here. */
  origin: origin.nullable(),
  /** Not a foreign key: a log is accepted even if its day has left the plan. */
  scheduledWorkoutId: rowId.nullable(),
  note: workoutNote,
  /** How hard it was, from 1 (easy) to 5 (all out). */
  effort: integer(1, EFFORTS.length).nullable(),
  exercises: list(sparse(loggedExercise), MAX_EXERCISES_PER_WORKOUT),
}).test('order', message('workouts.endsBeforeStart'), (log) => !(log.endedAt < log.startedAt));

export type WorkoutLog = Infer<typeof schema>;
export type LoggedExercise = Infer<typeof loggedExercise>;

export const workoutLogs = defineEntity({
  schema,
  scopes: ['client'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: [
      'date',
      'startedAt',
      'endedAt',
      'title',
      'note',
      'effort',
      'exercises',
      'scheduledWorkoutId',
    ],
    delete: true,
  },
  shelf: { kind: 'history', field: 'date' },
});

export function setCount(log: WorkoutLog): number {
  return sumBy(log.exercises, ({ sets }) => sets.length);
}

/** Weight times reps over the sets that count. Assistance is not weight lifted. */
export function volumeKg(log: Pick<WorkoutLog, 'exercises'>): number {
  const sets = log.exercises
    .filter(({ load }) => load !== 'assisted')
    .flatMap((exercise) => exercise.sets.filter((set) => counts(set, exercise)));
  return sumBy(sets, ({ weightKg = 0, reps = 0 }) => weightKg * reps);
}

/** An exercise that comes twice in a workout is judged once, on all its sets. */
export function distinctExercises(exercises: readonly LoggedExercise[]): LoggedExercise[] {
  return uniqBy(exercises, ({ exerciseId }) => exerciseId)
    .map((first) => ({
      ...first,
      sets: exercises.flatMap((each) => (each.exerciseId === first.exerciseId ? each.sets : [])),
    }))
    .filter(({ sets }) => sets.length > 0);
}

export function missedTarget({ target, sets }: LoggedExercise): boolean {
  if (!target) return false;
  return (
    sets.filter((set) => isWorking(set) && (set.reps ?? 0) >= target.reps).length < target.sets
  );
}

/** The ids of the scheduled workouts that these logs complete. */
export function completedIds(logs: readonly Pick<WorkoutLog, 'scheduledWorkoutId'>[]): Set<string> {
  return new Set(logs.flatMap((log) => log.scheduledWorkoutId ?? []));
}
