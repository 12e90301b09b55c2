import { pick, uniqBy } from 'es-toolkit';
import type { Instant } from '../../time/instant.ts';
import { toStored } from '../../units/units.ts';
import type { LoggedExercise, WorkoutLog } from '../../workouts/log.ts';
import { exerciseIndex } from '../../workouts/running/exercises.ts';
import { endAfter, fromLog } from '../../workouts/running/logging.ts';
import { addSet } from '../../workouts/running/sets.ts';
import { completeTurn } from '../../workouts/running/tick.ts';
import { locate, type RunningWorkout, withSet } from '../../workouts/running/workout.ts';
import { type LoggedSet, measuredField, setFields } from '../../workouts/set.ts';
import type { WatchEvent } from './messages.ts';

/** A set from the watch, in the terms of a log. */
export interface WristSet extends Pick<WorkoutLog, 'date' | 'title' | 'startedAt'> {
  key: string;
  at: Instant;
  isExtra: boolean;
  exercise: LoggedExercise;
  set: LoggedSet;
}

export function wristSet(
  { date, at }: WatchEvent,
  { id, facts, values, ...workout }: NonNullable<WatchEvent['set']>,
): WristSet {
  const exercise: LoggedExercise = JSON.parse(facts);
  // A weight left at 0 was never dialled.
  const given = values.filter(({ field, value }) => value > 0 || field === measuredField(exercise));
  const stored = Object.fromEntries(
    given.map(({ field, value, unit }) => [field, toStored(value, unit)]),
  );
  const set = { id, ...exercise.sets.find((each) => each.id === id), ...stored };
  return { ...workout, date, at, exercise: { ...exercise, sets: [] }, set };
}

/** If another exercise has taken this one's place and ids on the phone, it is logged beside that. */
function keptApart(
  wrist: WristSet,
  items: readonly { id: string; exerciseId: string }[],
): WristSet {
  const { exercise, set } = wrist;
  const isTaken = items.some(
    ({ id, exerciseId }) => id === exercise.id && exerciseId !== exercise.exerciseId,
  );
  return isTaken
    ? {
        ...wrist,
        exercise: { ...exercise, id: `${exercise.id}:watch` },
        set: { ...set, id: `${set.id}:watch` },
      }
    : wrist;
}

export function logWithSet(log: WorkoutLog, wrist: WristSet): WorkoutLog {
  const { exercise, set, at } = keptApart(wrist, log.exercises);
  if (log.exercises.some(({ sets }) => sets.some(({ id }) => id === set.id))) return log;
  const exercises = uniqBy([...log.exercises, exercise], ({ id }) => id).map((each) =>
    each.id === exercise.id ? { ...each, sets: [...each.sets, set] } : each,
  );
  return { ...log, exercises, endedAt: endAfter(log.endedAt, at) };
}

export function watchLog(id: string, wrist: WristSet): WorkoutLog {
  const { key, date, title, startedAt } = wrist;
  const log = { id, date, title, startedAt, endedAt: startedAt, scheduledWorkoutId: key };
  return logWithSet(
    { ...log, source: 'watch', origin: null, note: '', effort: null, exercises: [] },
    wrist,
  );
}

/** Ticks the set in the phone's own workout, unless it is done there already or was removed. */
export function workoutWithSet(workout: RunningWorkout, wrist: WristSet): RunningWorkout {
  const { exercise, set, at, isExtra } = keptApart(
    wrist,
    workout.exercises.map(({ prescription }) => prescription),
  );
  const owner = workout.exercises[exerciseIndex(workout, exercise.id)];
  if (!owner) {
    const { exercises } = fromLog(
      watchLog(workout.id, { ...wrist, exercise, set }),
      () => undefined,
    );
    return { ...workout, exercises: [...workout.exercises, ...exercises] };
  }
  const isNew = !locate(workout, set.id) && (isExtra || owner.sets.every(({ doneAt }) => doneAt));
  const roomy = isNew ? addSet(workout, exercise.id, set.id) : workout;
  const turn = locate(roomy, set.id);
  if (!turn || turn.set.doneAt) return workout;
  const values = pick(set, setFields(exercise));
  return completeTurn(
    withSet({ ...roomy, countdown: null }, set.id, () => ({ values, unreadable: {} })),
    turn,
    at,
  );
}
