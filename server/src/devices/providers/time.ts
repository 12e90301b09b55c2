import type { Span } from '@coached/domain/devices/span';
import { addDays, type Day, toDay } from '@coached/domain/time/day';
import { addMs, type Instant, SECOND_MS, toInstant } from '@coached/domain/time/instant';

export function fromUnix(seconds: number): Instant {
  return toInstant(seconds * SECOND_MS);
}

export function toUnix(moment: Instant | Day): string {
  return String(Math.floor(Date.parse(moment) / SECOND_MS));
}

/** The day where clocks were this far ahead of UTC. */
export function dayAtOffset(instant: Instant, offsetSeconds = 0): Day {
  return toDay(addMs(instant, offsetSeconds * SECOND_MS).slice(0, 10));
}

/** The days that these moments can fall on, in any zone. */
export function spanAround(first: Instant, last: Instant): Span {
  return { from: addDays(dayAtOffset(first), -1), through: addDays(dayAtOffset(last), 1) };
}
