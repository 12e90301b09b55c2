import { compact } from 'es-toolkit';

/** Joins short facts into one line, leaving out those that are missing. */
export function facts(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}
