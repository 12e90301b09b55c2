import { useDeferredValue } from 'react';

/** False until the component has been drawn once. What is below the fold can wait for that. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}

/**
 * So many of the items at first, and all of them straight after. If anything follows them, they must
 * fill the screen, or it would move under a finger. A list that can grow needs `List`.
 */
export function useFirstScreen<Item>(items: readonly Item[], count: number): readonly Item[] {
  return useHasPainted() ? items : items.slice(0, count);
}
