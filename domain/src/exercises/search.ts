import { keyBy, partition, sortBy, words } from 'es-toolkit';
import MiniSearch, { type SearchResult } from 'minisearch';
import type { Exercise } from './exercise.ts';

/** People ask for "dips" and "pull ups". */
function singular(word: string): string {
  return word.toLowerCase().replace(/(\w[^s])s$/, '$1');
}

/** By how many words the search differs from the exercise's closest name or nickname. */
function extraWords({ name, nicknames }: Exercise, hit: SearchResult): number {
  const extras = [name, ...nicknames].map((each) => {
    const [asked, others] = partition(words(each.toLowerCase()), (word) =>
      hit.terms.includes(singular(word)),
    );
    return others.length + Math.max(0, hit.queryTerms.length - asked.length);
  });
  return Math.min(...extras);
}

/** Finds by name or nickname, in any word order, forgiving a typo. No query lists them all. */
export function createExerciseSearch(
  exercises: readonly Exercise[],
): (query: string) => Exercise[] {
  const byId = keyBy(exercises, ({ id }) => id);
  const alphabetical = sortBy(exercises, ['name']);
  const index = new MiniSearch<Exercise>({
    fields: ['name', 'nicknames', 'equipment'],
    processTerm: singular,
    searchOptions: {
      prefix: true,
      fuzzy: (term) => term.length > 4 && 0.2,
      combineWith: 'AND',
      boost: { name: 2 },
    },
  });
  return (query) => {
    if (query.trim() === '') return alphabetical;
    // Filled at the first search, so that a screen which only lists them opens sooner.
    if (index.documentCount === 0) index.addAll(exercises);
    const hits = index.search(query).flatMap((hit) => {
      const exercise = byId[String(hit.id)];
      return exercise ? { exercise, extra: extraWords(exercise, hit) } : [];
    });
    return sortBy(hits, ['extra']).map(({ exercise }) => exercise);
  };
}
