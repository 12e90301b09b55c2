import type { Day } from '@coached/domain/time/day';
import { HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { memoize, pick } from 'es-toolkit';
import type { FoundDays } from '../../findings/days.ts';
import type { Place, Placed } from '../../findings/place.ts';

/** Waking for less than this does not end a night. */
const LONGEST_WAKING_MS = 2 * HOUR_MS;

export interface SleepSpan {
  place: Place;
  startMs: number;
  endMs: number;
  endsOn: Day;
}

/** Counts time that two sources both recorded once, and gives each night to the day on which it ends. */
export function addNights(days: FoundDays, spans: readonly SleepSpan[]): void {
  const nights: (SleepSpan & { asleepMs: number })[] = [];
  for (const span of spans.toSorted((a, b) => a.startMs - b.startMs)) {
    const night = nights.at(-1);
    if (!night || span.startMs - night.endMs > LONGEST_WAKING_MS) {
      nights.push({ ...span, asleepMs: span.endMs - span.startMs });
    } else if (span.endMs > night.endMs) {
      night.asleepMs += span.endMs - Math.max(span.startMs, night.endMs);
      Object.assign(night, pick(span, ['endMs', 'endsOn']));
    }
  }
  for (const { place, endsOn, asleepMs } of nights)
    days.addActivity(place, endsOn, 'sleepMinutes', asleepMs / MINUTE_MS);
}

export interface StepCounts {
  add(place: Place, date: Day, device: string, steps: number): void;
  /** A phone and a watch count the same steps, so each day takes the device that counted most. */
  addHighest(days: FoundDays): void;
}

export function createStepCounts(): StepCounts {
  const byDay = new Map<Day, Placed<Map<string, number>>>();
  // A name is a slice of the text around it, and keeps all that in memory. So only its first copy is kept.
  const firstCopyOf = memoize((name: string) => name);
  return {
    add(place, date, device, steps) {
      const counted = byDay.get(date) ?? { place, value: new Map<string, number>() };
      byDay.set(date, counted);
      counted.value.set(firstCopyOf(device), (counted.value.get(device) ?? 0) + steps);
    },
    addHighest(days) {
      for (const [date, { place, value }] of byDay)
        days.addActivity(
          place,
          date,
          'steps',
          value.values().reduce((a, b) => Math.max(a, b)),
        );
    },
  };
}
