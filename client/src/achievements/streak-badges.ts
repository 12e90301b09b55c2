import { type Badge, badgesForStreak } from '@coached/domain/achievements/badge';
import { habitStandings } from '@coached/domain/habits/standing';
import type { Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { maxBy } from 'es-toolkit';
import type { Client } from '../client.ts';

/** Those that the server has awarded, and those that it will once this device's checks reach it. */
export function streakBadgesOf(
  client: Client,
  { scope, today }: { scope: Scope; today: Day },
  badges = client.rows(scope, 'badges'),
  standings = habitStandings(
    {
      habits: client.rows(scope, 'habits'),
      habitRecords: client.rows(scope, 'habitRecords'),
      habitChecks: client.rows(scope, 'habitChecks'),
    },
    today,
  ),
): Badge[] {
  const awarded = badges.filter(({ type }) => type === 'streak');
  const best = maxBy(standings, ({ streak }) => streak.longest);
  if (!best) return awarded;
  const streak = { habitId: best.id, longest: best.streak.longest, at: client.now() };
  return [...awarded, ...badgesForStreak(streak, awarded)];
}
