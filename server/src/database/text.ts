import { type RawBuilder, sql } from 'kysely';

/** True where a column holds these words, in any letter case. No character in them is a wildcard. */
export function holdsText(column: string, words: string): RawBuilder<boolean> {
  // A database's own collation may know the case of no letter beyond A to Z.
  return sql`strpos(lower(${sql.ref(column)} collate "und-x-icu"), lower(${words.trim()} collate "und-x-icu")) > 0`;
}
