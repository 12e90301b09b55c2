import { hash, timingSafeEqual } from 'node:crypto';

/** Takes as long wherever the two differ. */
export function isSameSecret(given: string, right: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', right, 'buffer'));
}
