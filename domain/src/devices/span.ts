import { addDays, type Day, daysBetween, daysFrom } from '../time/day.ts';
import { earlier } from '../time/instant.ts';

/** Both days are included. */
export interface Span {
  from: Day;
  through: Day;
}

/** A band can go this long without reaching its phone, so every sync reads these days again. */
const TRAILING_DAYS = 7;

/** A change to anything older is not followed. */
export const MAX_DAYS_BACK = 365;

export function isWithin({ from, through }: Span, date: Day): boolean {
  return date >= from && date <= through;
}

export function daysOfSpan({ from, through }: Span): Day[] {
  return daysFrom(from, Math.max(0, daysBetween(from, through) + 1));
}

export function lastDays(count: number, today: Day): Span {
  return { from: addDays(today, 1 - count), through: today };
}

/** The last week, and any days before it since the last sync. */
export function spanSince(lastRead: Day, today: Day): Span {
  return { from: earlier(lastRead, lastDays(TRAILING_DAYS, today).from), through: today };
}

/** The fewest spans of at most `length` days that hold all these days, newest first. */
export function spansOver(days: readonly Day[], length: number): Span[] {
  const spans: Span[] = [];
  for (const day of [...days].sort((a, b) => b.localeCompare(a))) {
    const open = spans.at(-1);
    if (open && daysBetween(day, open.through) < length) open.from = day;
    else spans.push({ from: day, through: day });
  }
  return spans;
}
