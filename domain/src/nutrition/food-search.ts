import { memoize, sortBy, uniq } from 'es-toolkit';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
import pluralize from 'pluralize';
import { plain } from '../strings/plain.ts';
import type { Food } from './food.ts';

/** The food table is American, and the plain names are British. Either finds both. */
const AMERICAN = new Map([
  ['yoghurt', 'yogurt'],
  ['aubergine', 'eggplant'],
  ['courgette', 'zucchini'],
  ['prawn', 'shrimp'],
  ['rocket', 'arugula'],
  ['coriander', 'cilantro'],
  ['beetroot', 'beet'],
  ['mince', 'ground'],
  ['tinned', 'canned'],
  ['chilli', 'chili'],
  ['rapeseed', 'canola'],
  ['skimmed', 'skim'],
]);

function wordsIn(text: string): string[] {
  return plain(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function stemOf(word: string): string {
  // The singular of "s" is nothing.
  const singular = pluralize.singular(word) || word;
  return AMERICAN.get(singular) ?? singular;
}

/** The words of a name or search, without the differences that do not matter. */
export function foodWords(text: string): string[] {
  return wordsIn(text).map(stemOf);
}

/** Everyday foods come first; brands, which the table writes in capitals, and baby food last. */
function tierOf({ aisle, name }: Food): number {
  if (aisle) return 0;
  return /[A-Z]{3}|^Babyfood|^Infant/.test(name) ? 2 : 1;
}

/** Finds foods as their name is typed, in any word order, forgiving plurals and a typo. */
export function createFoodSearch(
  foods: readonly Food[],
  otherNameOf?: (food: Food) => string | undefined,
): (query: string, limit: number) => Food[] {
  const entries = foods.map((food, id) => ({
    id,
    food,
    name: food.name,
    otherName: otherNameOf?.(food),
    tier: tierOf(food),
    /** What it is, before the comma that begins its description. */
    head: foodWords(food.name.replace(/,.*/, '')),
  }));
  const index = new MiniSearch({
    fields: ['name', 'otherName'],
    tokenize: wordsIn,
    // The word itself too, so that "tinn" finds what is tinned.
    processTerm: memoize((word: string) => uniq([stemOf(word), word])),
    searchOptions: { processTerm: stemOf, prefix: true, combineWith: 'AND', boost: { name: 3 } },
  });
  index.addAll(entries);

  function rank(results: SearchResult[]): Food[] {
    const hits = results.flatMap(({ id, terms, queryTerms }) => {
      const entry = entries[Number(id)];
      if (!entry) return [];
      const unfinished = queryTerms.filter((term) => !terms.includes(term)).length;
      const unasked = entry.head.filter((word) => !terms.includes(word)).length;
      return { food: entry.food, place: entry.tier * 100 + unfinished * 10 + unasked };
    });
    return sortBy(hits, ['place']).map(({ food }) => food);
  }

  return (query, limit) => {
    const last = wordsIn(query).at(-1);
    const readings: SearchOptions[] = [
      {},
      // Half a word may look like a plural, as "harves" does.
      { processTerm: (word) => (word === last ? word : stemOf(word)) },
      // A typo is assumed last, or "rice" would find "ice".
      { fuzzy: (term) => (term.length > 4 ? 2 : 1) },
    ];
    for (const options of readings) {
      const results = index.search(query, options);
      if (results.length > 0) return rank(results).slice(0, limit);
    }
    return [];
  };
}
