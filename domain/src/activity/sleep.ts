import { sumBy, uniq } from 'es-toolkit';
import type { Day } from '../time/day.ts';

/** Each day's sleep: its night and its naps together. */
export function sleepByDay(
  sleeps: readonly { date: Day; seconds: number }[],
): { date: Day; sleepMinutes: number }[] {
  return uniq(sleeps.map(({ date }) => date))
    .map((date) => {
      const seconds = sumBy(sleeps, (sleep) => (sleep.date === date ? sleep.seconds : 0));
      return { date, sleepMinutes: Math.round(seconds / 60) };
    })
    .filter(({ sleepMinutes }) => sleepMinutes > 0);
}
