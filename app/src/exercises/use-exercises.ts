import type { Exercise } from '@coached/domain/exercises/exercise';
import type { Scope } from '@coached/domain/sync/scope';
import { useRows } from '../sync/use-rows.ts';

const indexes = new WeakMap<readonly Exercise[], ReadonlyMap<string, Exercise>>();

/** A scope's exercises by id. Every row of a list may ask, since they share one index. */
export function useExercises(scope: Scope): ReadonlyMap<string, Exercise> {
  const rows = useRows(scope, 'exercises');
  const index = indexes.get(rows) ?? new Map(rows.map((exercise) => [exercise.id, exercise]));
  indexes.set(rows, index);
  return index;
}
