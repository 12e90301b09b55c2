import { addDays, type Day, daysFrom } from '../time/day.ts';

export const ADHERENCE_DAYS = 14;
const LOW_ADHERENCE_PERCENT = 60;

export const DAY_MARKS = ['rest', 'done', 'missed', 'planned'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export interface PlannedDay {
  date: Day | null;
  done: boolean;
  skipped?: boolean;
}

export function markOf({ date, done, skipped }: PlannedDay, today: Day): Exclude<DayMark, 'rest'> {
  if (done) return 'done';
  return skipped || (date !== null && date < today) ? 'missed' : 'planned';
}

/** A day is done only when all of its workouts are. */
export function dayMark(workouts: readonly PlannedDay[], date: Day, today: Day): DayMark {
  const due = workouts.filter((workout) => workout.date === date);
  const marks = due.map((workout) => markOf(workout, today));
  return (['planned', 'missed', 'done'] as const).find((mark) => marks.includes(mark)) ?? 'rest';
}

/** Today and the 13 days before it, oldest first. */
export function adherenceWindow(today: Day): Day[] {
  return daysFrom(addDays(today, 1 - ADHERENCE_DAYS), ADHERENCE_DAYS);
}

/**
 * The share of the window's scheduled workouts that were done, as a whole percent, or null when
 * none was due. Today's workout joins the count when it is done or the day is over.
 */
export function adherencePercent(
  workouts: readonly PlannedDay[],
  window: readonly Day[],
): number | null {
  const due = workouts.filter(
    ({ date, done }) => date !== null && window.includes(date) && (done || date !== window.at(-1)),
  );
  if (due.length === 0) return null;
  return Math.round((due.filter(({ done }) => done).length / due.length) * 100);
}

export function isLowAdherence(percent: number | null): boolean {
  return percent !== null && percent < LOW_ADHERENCE_PERCENT;
}
