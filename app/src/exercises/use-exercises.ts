import type { Exercise } from '@coached/domain/exercises/exercise';
import { LIBRARY, type Scope } from '@coached/domain/sync/scope';
import { useRows } from '../sync/use-rows.ts';

type Rows = readonly Exercise[];
type Index = ReadonlyMap<string, Exercise>;

const indexes = new WeakMap<Rows, { library: Rows; index: Index }>();

function indexOf(library: Rows, rows: Rows): Index {
  const kept = indexes.get(rows);
  if (kept?.library === library) return kept.index;
  const index = new Map([...library, ...rows].map((exercise) => [exercise.id, exercise]));
  indexes.set(rows, { library, index });
  return index;
}

/** A scope's exercises, over the library's, by id. Every row of a list may ask: they share one index. */
export function useExercises(scope: Scope): Index {
  return indexOf(useRows(LIBRARY, 'exercises'), useRows(scope, 'exercises'));
}
