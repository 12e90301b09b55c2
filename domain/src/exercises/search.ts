import { keyBy, sortBy } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { Exercise } from './exercise.ts';

/** Finds by name or nickname, in any word order, forgiving a typo. No query lists them all. */
export function createExerciseSearch(
  exercises: readonly Exercise[],
): (query: string) => Exercise[] {
  const byId = keyBy(exercises, ({ id }) => id);
  const alphabetical = sortBy(exercises, ['name']);
  const index = new MiniSearch<Exercise>({
    fields: ['name', 'nicknames', 'equipment'],
    searchOptions: { prefix: true, fuzzy: 0.15, combineWith: 'AND', boost: { name: 2 } },
  });
  index.addAll(exercises);
  return (query) =>
    query.trim() === ''
      ? alphabetical
      : index.search(query).flatMap((hit) => byId[String(hit.id)] ?? []);
}
