import { Temporal } from 'temporal-polyfill';
import type { Instant } from './instant.ts';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string & { readonly brand: 'Day' };

/** ISO numbering: 1 is Monday, 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

function fromPlainDate(date: Temporal.PlainDate): Day {
  // The one place where a string becomes a Day.
  return date.toString() as Day;
}

/** Throws on a day that does not exist. */
export function toDay(value: string | { year: number; month: number; day: number }): Day {
  return fromPlainDate(Temporal.PlainDate.from(value, { overflow: 'reject' }));
}

export function isDay(text: string): text is Day {
  try {
    return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && toDay(text) === text;
  } catch {
    return false;
  }
}

export function addDays(day: Day, days: number): Day {
  return fromPlainDate(Temporal.PlainDate.from(day).add({ days }));
}

export function addMonths(day: Day, months: number): Day {
  return fromPlainDate(Temporal.PlainDate.from(day).add({ months }));
}

export function startOfMonth(day: Day): Day {
  return fromPlainDate(Temporal.PlainDate.from(day).with({ day: 1 }));
}

export function daysBetween(from: Day, to: Day): number {
  return Temporal.PlainDate.from(from).until(to).days;
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => addDays(first, index));
}

export function weekdayOf(day: Day): number {
  // A dashboard asks this thousands of times, and Temporal's polyfill is slow to parse.
  return new Date(day).getUTCDay() || 7;
}

/** How many days after one weekday another next comes: 0 to 6. */
export function weekdayGap(from: number, to: number): number {
  return (to - from + 7) % 7;
}

export function startOfWeek(day: Day, firstWeekday: number): Day {
  return addDays(day, -weekdayGap(firstWeekday, weekdayOf(day)));
}

export function dayIn(timezone: string, instant: Instant): Day {
  return fromPlainDate(Temporal.Instant.from(instant).toZonedDateTimeISO(timezone).toPlainDate());
}
