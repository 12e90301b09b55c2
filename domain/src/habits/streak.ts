import { count, day, type Infer, list, record, uuid } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import type { HabitCheck } from './check.ts';
import { type Habit, habits } from './habit.ts';
import { isDueOn, nextDueDay } from './schedule.ts';

/** Today and yesterday can still be unticked, and travel can bring back the day before. */
const OPEN_DAYS = 4;

const run = record({ lastDay: day.nullable(), length: count, longest: count });

/** All that a habit's checks say of its streaks, so that no device has to read them all. */
const schema = record({
  /** The habit's id. */
  id: uuid,
  settled: run,
  /** The days done since then, which are kept apart because they may yet change. */
  openDays: list(day, OPEN_DAYS),
});

type Run = Infer<typeof run>;
export type HabitRecord = Infer<typeof schema>;

export interface Streak {
  current: number;
  longest: number;
}

export const habitRecords = defineEntity({
  schema,
  scopes: ['client'],
  parent: { entity: habits, field: 'id' },
});

const NO_RUN: Run = { lastDay: null, length: 0, longest: 0 };

function extend(habit: Habit, start: Run, doneDays: readonly Day[]): Run {
  return doneDays
    .filter((done) => isDueOn(habit, done))
    .reduce(({ lastDay, length: before, longest }, done) => {
      const length = lastDay && nextDueDay(habit, lastDay) === done ? before + 1 : 1;
      return { lastDay: done, length, longest: Math.max(longest, length) };
    }, start);
}

export function isSettled(summary: HabitRecord | undefined, date: Day): boolean {
  return date <= (summary?.settled.lastDay ?? '');
}

/** Folds a habit's checks onto its record. Those of settled days are passed over. */
export function foldChecks(
  habit: Habit,
  summary: HabitRecord | undefined,
  checks: readonly HabitCheck[],
): HabitRecord {
  const doneDays = new Set(summary?.openDays);
  for (const { habitId, date, done } of checks) {
    if (habitId !== habit.id || isSettled(summary, date)) continue;
    if (done) doneDays.add(date);
    else doneDays.delete(date);
  }
  const days = [...doneDays].sort();
  return {
    id: habit.id,
    settled: extend(habit, summary?.settled ?? NO_RUN, days.slice(0, -OPEN_DAYS)),
    openDays: days.slice(-OPEN_DAYS),
  };
}

export function longestStreak(habit: Habit, { settled, openDays }: HabitRecord): number {
  return extend(habit, settled, openDays).longest;
}

/** Days off the schedule neither break a streak nor add to it, and nor does today until it is done. */
export function streakOf(habit: Habit, { settled, openDays }: HabitRecord, today: Day): Streak {
  const { lastDay, length, longest } = extend(habit, settled, openDays);
  const due = lastDay && nextDueDay(habit, lastDay);
  return { current: due && due < today ? 0 : length, longest };
}
