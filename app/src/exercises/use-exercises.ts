import type { Exercise } from '@coached/domain/exercises/exercise';
import { createExerciseSearch } from '@coached/domain/exercises/search';
import { LIBRARY, type Scope } from '@coached/domain/sync/scope';
import { weakMapMemoize } from 'reselect';
import { useRows } from '../sync/use-rows.ts';

type Rows = readonly Exercise[];
type Index = ReadonlyMap<string, Exercise>;

const indexOf = weakMapMemoize(
  (library: Rows, rows: Rows): Index =>
    new Map([...library, ...rows].map((exercise) => [exercise.id, exercise])),
);

/** A scope's exercises, over the library's, by id. Every row of a list may ask: they share one index. */
export function useExercises(scope: Scope): Index {
  return indexOf(useRows(LIBRARY, 'exercises'), useRows(scope, 'exercises'));
}

/** Every search box over the same exercises shares one search index. */
export const searchAmong = weakMapMemoize((all: Index) => createExerciseSearch([...all.values()]));
