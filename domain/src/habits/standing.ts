import { sortBy } from 'es-toolkit';
import type { Tables } from '../sync/action.ts';
import type { Day } from '../time/day.ts';
import type { Habit } from './habit.ts';
import { isArchived, isDueOn } from './schedule.ts';
import { foldChecks, type Streak, streakOf } from './streak.ts';

export const HABIT_TABLES = ['habits', 'habitRecords', 'habitChecks'] as const;

export interface HabitStanding extends Habit {
  streak: Streak;
  /** Among the checks that are loaded. */
  doneDays: ReadonlySet<Day>;
}

/** The habits, oldest first, with any checks that the server has yet to see counted in. */
export function habitStandings(
  { habits, habitRecords, habitChecks }: Tables<(typeof HABIT_TABLES)[number]>,
  today: Day,
): HabitStanding[] {
  return sortBy(habits, ['id']).map((habit) => {
    const checks = habitChecks.filter(({ habitId }) => habitId === habit.id);
    const summary = foldChecks(
      habit,
      habitRecords.find(({ id }) => id === habit.id),
      checks,
    );
    const doneDays = new Set(checks.filter(({ done }) => done).map(({ date }) => date));
    return { ...habit, streak: streakOf(habit, summary, today), doneDays };
  });
}

export function highestStreak(standings: readonly HabitStanding[]): number {
  return Math.max(
    0,
    ...standings.filter((each) => !isArchived(each)).map(({ streak }) => streak.current),
  );
}

export type HabitMark = 'done' | 'missed' | 'due' | 'off';

export function habitMark(habit: HabitStanding, day: Day, today: Day): HabitMark {
  if (habit.doneDays.has(day)) return 'done';
  if (!isDueOn(habit, day)) return 'off';
  return day < today ? 'missed' : 'due';
}
