import { clamp, isEqual, pickBy } from 'es-toolkit';
import { type Infer, list, record, rowId } from '../contract/fields.ts';
import {
  MAX_EXTRA_SETS,
  PRESCRIBED_QUANTITIES,
  prescription,
  type Prescription,
  type SetTarget,
  usualPrescription,
} from '../programs/prescription.ts';
import { title } from '../programs/program.ts';
import { defineEntity } from '../sync/entity.ts';
import { type LoggedExercise, MAX_EXERCISES_PER_WORKOUT, type WorkoutLog } from './log.ts';
import { isWorking, type LoggedSet } from './set.ts';

const schema = record({ id: rowId, title, items: list(prescription, MAX_EXERCISES_PER_WORKOUT) });

/** A workout of the client's own, to start on any day. */
export type Routine = Infer<typeof schema>;

export const routines = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'lastWriteWins', edit: ['title', 'items'], delete: true },
});

export const routineForm = record({ title: title.trim() });

function targetOf(set: LoggedSet, { measure }: LoggedExercise): SetTarget {
  const targetSeconds = measure === 'time' ? set.seconds : undefined;
  return pickBy({ targetReps: set.reps, targetSeconds, targetMeters: set.distanceMeters }, Boolean);
}

/** What doing an exercise again takes. Weights are left out, so that they follow the latest. */
export function itemOf(logged: LoggedExercise): Prescription {
  const { id, exerciseId, group, perSide, sets } = logged;
  const usual = usualPrescription(id, { ...logged, id: exerciseId });
  const targets = sets
    .filter(isWorking)
    .slice(0, PRESCRIBED_QUANTITIES.sets.max)
    .map((set) => targetOf(set, logged));
  const countOf = (kind: LoggedSet['kind']): number | undefined =>
    clamp(sets.filter((set) => set.kind === kind).length, MAX_EXTRA_SETS) || undefined;
  return {
    id,
    exerciseId,
    group,
    perSide,
    ...targets[0],
    sets: Math.max(1, targets.length),
    perSet: targets.every((target) => isEqual(target, targets[0])) ? undefined : targets,
    warmupSets: countOf('warmup'),
    dropSets: countOf('drop'),
    restSeconds: logged.restSeconds ?? usual.restSeconds,
  };
}

/** The routine from which a workout was started. */
export function routineBehind(log: WorkoutLog, all: readonly Routine[]): Routine | undefined {
  return log.scheduledWorkoutId === null ? all.find((each) => each.title === log.title) : undefined;
}

function layoutOf(items: readonly Prescription[]): unknown[] {
  return items.map(({ exerciseId, sets, restSeconds, group }) => [
    exerciseId,
    sets,
    restSeconds,
    group,
  ]);
}

/**
 * A routine with a log's order, swaps, supersets, rests and additions, or undefined if it has them
 * all. What was left out stays, since that is usually for one day.
 */
export function itemsAfter({ items }: Routine, log: WorkoutLog): Prescription[] | undefined {
  const done = log.exercises.filter(({ sets }) => sets.length > 0).map(itemOf);
  const after = done.map((logged) => {
    const item = items.find(
      ({ id, exerciseId }) => id === logged.id && exerciseId === logged.exerciseId,
    );
    const { group, restSeconds } = logged;
    return item ? { ...item, group, restSeconds, sets: Math.max(item.sets, logged.sets) } : logged;
  });
  for (const [position, item] of items.entries())
    if (!done.some(({ id }) => id === item.id)) after.splice(position, 0, item);
  return isEqual(layoutOf(after), layoutOf(items)) ? undefined : after;
}
