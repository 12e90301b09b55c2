import { sumBy } from 'es-toolkit';
import {
  choice,
  day,
  type Infer,
  instant,
  list,
  record,
  requiredText,
  rowId,
  text,
} from '../contract/fields.ts';
import { exerciseFacts } from '../exercises/exercise.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import { counts, loggedSet, MAX_SETS_PER_EXERCISE } from './set.ts';

export const MAX_EXERCISES_PER_WORKOUT = 60;

const loggedExercise = record({
  /** The id of the prescription that it answers, where there was one. */
  id: rowId,
  exerciseId: rowId,
  ...exerciseFacts,
  sets: list(loggedSet, MAX_SETS_PER_EXERCISE),
});

const schema = record({
  id: rowId,
  /** The lifter's own day when the workout began. */
  date: day,
  startedAt: instant,
  endedAt: instant,
  title: requiredText(100),
  source: choice(['manual', 'watch', 'device', 'import']),
  /** Not a foreign key: a log is accepted even if its day has left the plan. */
  scheduledWorkoutId: rowId.nullable(),
  note: text(2000),
  exercises: list(loggedExercise, MAX_EXERCISES_PER_WORKOUT),
}).test('order', message('workouts.endsBeforeStart'), (log) => !(log.endedAt < log.startedAt));

export type WorkoutLog = Infer<typeof schema>;
export type LoggedExercise = Infer<typeof loggedExercise>;

export const workoutLogs = defineEntity({
  schema,
  scopes: ['client'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: ['date', 'startedAt', 'endedAt', 'title', 'note', 'exercises'],
    delete: true,
  },
  shelf: { kind: 'history', field: 'date' },
});

export function setCount(log: WorkoutLog): number {
  return sumBy(log.exercises, ({ sets }) => sets.length);
}

/** Weight times reps over the sets that count. Assistance is not weight lifted. */
export function volumeKg(log: WorkoutLog): number {
  const sets = log.exercises
    .filter(({ load }) => load !== 'assisted')
    .flatMap((exercise) => exercise.sets.filter((set) => counts(set, exercise)));
  return sumBy(sets, ({ weightKg = 0, reps = 0 }) => weightKg * reps);
}

/** The ids of the scheduled workouts that these logs complete. */
export function completedIds(logs: readonly Pick<WorkoutLog, 'scheduledWorkoutId'>[]): Set<string> {
  return new Set(logs.flatMap((log) => log.scheduledWorkoutId ?? []));
}
