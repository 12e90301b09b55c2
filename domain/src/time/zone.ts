import { Temporal } from 'temporal-polyfill';
import type { Day } from './day.ts';
import { type Instant, toInstant } from './instant.ts';

export function isTimezone(name: string): boolean {
  try {
    return /^[A-Za-z][\w+/-]*$/.test(name) && new Temporal.ZonedDateTime(0n, name).year > 0;
  } catch {
    return false;
  }
}

/** The moment when clocks in the zone show `time` (`HH:MM`) on that day. */
export function instantAt(timezone: string, day: Day, time: string): Instant {
  const zoned = Temporal.PlainDate.from(day).toZonedDateTime({
    timeZone: timezone,
    plainTime: time,
  });
  return toInstant(zoned.epochMilliseconds);
}

/** What clocks in the zone show at that moment, as `HH:MM`. */
export function timeIn(timezone: string, instant: Instant): string {
  return Temporal.Instant.from(instant)
    .toZonedDateTimeISO(timezone)
    .toPlainTime()
    .toString({ smallestUnit: 'minute' });
}
