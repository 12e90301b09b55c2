/** A moment in UTC, to the millisecond, as `toISOString` writes it. Instants compare as strings. */
export type Instant = string & { readonly brand: 'Instant' };

export type Clock = () => Instant;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(value: number | string | Date): Instant {
  // The one place where a string becomes an Instant.
  return new Date(value).toISOString() as Instant;
}

export function isInstant(text: string): text is Instant {
  return /^[12]\d{3}-/.test(text) && !Number.isNaN(Date.parse(text)) && toInstant(text) === text;
}

export function addMs(instant: Instant, ms: number): Instant {
  return toInstant(Date.parse(instant) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

export function secondsBetween(from: Instant, to: Instant): number {
  return Math.round(msBetween(from, to) / SECOND_MS);
}

export function earlier<Moment extends string>(a: Moment, b: Moment): Moment {
  return a < b ? a : b;
}

export function later<Moment extends string>(a: Moment, b: Moment): Moment {
  return a > b ? a : b;
}

/** `HH:MM` as a moment that shows that time when it is formatted in UTC. */
export function clockTimeMs(time: string): number {
  return Date.parse(`2000-01-01T${time}:00Z`);
}
