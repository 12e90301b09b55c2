import { addDays, type Day, weekdayGap, weekdayOf } from '../time/day.ts';
import { later } from '../time/instant.ts';
import type { Habit, Schedule } from './habit.ts';

type Scheduled = Pick<Habit, 'schedules'>;

export function isDueOn({ schedules }: Scheduled, day: Day): boolean {
  return schedules.findLast(({ from }) => from <= day)?.weekdays.includes(weekdayOf(day)) ?? false;
}

export function nextDueDay({ schedules }: Scheduled, after: Day): Day | undefined {
  for (const [index, { from, weekdays }] of schedules.entries()) {
    const end = schedules[index + 1]?.from;
    if (weekdays.length === 0 || (end && end <= after)) continue;
    const start = later(from, addDays(after, 1));
    const startsOn = weekdayOf(start);
    const due = addDays(start, Math.min(...weekdays.map((each) => weekdayGap(startsOn, each))));
    if (!end || due < end) return due;
  }
  return undefined;
}

export function isArchived({ schedules }: Scheduled): boolean {
  return schedules.at(-1)?.weekdays.length === 0;
}

/** Its weekdays now, or for an archived habit, those that it last had. */
export function usualWeekdays({ schedules }: Scheduled): number[] {
  return schedules.findLast(({ weekdays }) => weekdays.length > 0)?.weekdays ?? [];
}

/** The days before a new schedule keep the one that they had, and so their streaks. */
export function withSchedule({ schedules }: Scheduled, next: Schedule): Schedule[] {
  const earlier = schedules.filter(({ from }) => from < next.from);
  // This one lasts no time. It is there so that an archived habit can be restored as it was.
  const usual = { from: next.from, weekdays: usualWeekdays({ schedules }) };
  return next.weekdays.length > 0 ? [...earlier, next] : [...earlier, usual, next];
}
