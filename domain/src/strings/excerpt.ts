import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The start of a text on one line, cut between characters, in at most so many code units. */
export function excerpt(words: string, maxLength: number): string {
  const line = words.trim().replaceAll(/\s+/g, ' ');
  if (line.length <= maxLength) return line;

  let start = '';
  for (const character of splitGraphemes(line)) {
    if (start.length + character.length >= maxLength) break;
    start += character;
  }
  return `${start.trimEnd()}…`;
}
