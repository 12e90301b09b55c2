import { crc32 } from 'node:zlib';
import type { Day } from '@coached/domain/time/day';
import { addMs, MINUTE_MS, secondsBetween } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { seededRandom } from '../random.ts';

/** One day of a stand-in's user. Each stand-in tells it in its own provider's shapes. */
export interface LivedDay {
  date: Day;
  steps?: number;
  /** They woke at 07:00. */
  sleepMinutes?: number;
  /** Both at 07:10. */
  weightKg?: number;
  bodyFatPct?: number;
  meals?: { kcal: number; protein: number; carbs: number; fat: number }[];
  runs?: { id: number; time: string; minutes: number; meters: number; kcal: number }[];
}

export function inventDay(date: Day, seed: string | number = date): LivedDay {
  const random = seededRandom(seed);
  const minutes = random.integer(22, 48);
  const run = {
    id: crc32(date),
    time: '07:30',
    minutes,
    meters: minutes * 165,
    kcal: minutes * 10,
  };
  return {
    date,
    steps: random.integer(4000, 13_000),
    sleepMinutes: random.integer(370, 510),
    weightKg: random.integer(708, 718) / 10,
    bodyFatPct: random.integer(218, 226) / 10,
    meals: [1, 1.4, 1.6].map((size) => ({
      kcal: size * random.integer(42, 56) * 10,
      protein: size * 30,
      carbs: size * 55,
      fat: size * 15,
    })),
    runs: random.chance(0.4) ? [run] : [],
  };
}

export interface Moment {
  unix: number;
  iso: string;
  offsetSeconds: number;
}

/** So many minutes after clocks in a zone show a time. */
export function momentOf(timezone: string, date: Day, time: string, minutes = 0): Moment {
  const start = instantAt(timezone, date, time);
  const iso = addMs(start, minutes * MINUTE_MS);
  return {
    iso,
    unix: Date.parse(iso) / 1000,
    offsetSeconds: secondsBetween(start, instantAt('UTC', date, time)),
  };
}

/** Small, so that every list has pages. */
const PAGE_SIZE = 3;

export function pageOf<Item>(
  items: Item[],
  offset: string | undefined,
): { items: Item[]; next: number | undefined } {
  const end = Number(offset ?? 0) + PAGE_SIZE;
  return { items: items.slice(end - PAGE_SIZE, end), next: end < items.length ? end : undefined };
}
