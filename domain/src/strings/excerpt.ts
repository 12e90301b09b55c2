import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The start of a text on one line, cut between characters, in at most so many code units. */
export function excerpt(words: string, maxLength: number): string {
  let start = '';
  for (const character of splitGraphemes(words.trim().replaceAll(/\s+/g, ' '))) {
    if (start.length + character.length >= maxLength) return `${start}…`;
    start += character;
  }
  return start;
}
