import type { LimitFunction } from 'p-limit';

/** Gives the function that asks for a round. All who ask while one runs share the one after it. */
export function sharingRounds(
  inTurn: LimitFunction,
  round: () => Promise<void>,
): () => Promise<void> {
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return round();
    }));
}
