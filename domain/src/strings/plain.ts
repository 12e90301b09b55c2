import { deburr } from 'es-toolkit';

/** Text without the differences that a search or a sort should ignore. */
export function plain(text: string): string {
  return deburr(text).toLowerCase().trim();
}
