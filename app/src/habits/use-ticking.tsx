import { tickHabit } from '@coached/client/habits/habits';
import type { HabitStanding } from '@coached/domain/habits/standing';
import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { BadgeDialog } from '../achievements/badge-dialog.tsx';
import { useStreakBadges } from '../achievements/use-streak-badges.ts';
import { useClient } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';

interface Ticking {
  toggle: (habit: HabitStanding, day: Day) => void;
  /** Shows a badge that a tick here has just earned, so no other device celebrates it again. */
  celebration: ReactNode;
}

export function useTicking(): Ticking {
  const client = useClient();
  const attempt = useAttempt();
  const person = usePerson();
  const badges = useStreakBadges();
  const [tick, setTick] = useState<{ habitId: string; earnedIds: string[] }>();
  const earned =
    tick &&
    badges.find(({ id, earnedBy }) => earnedBy === tick.habitId && !tick.earnedIds.includes(id));
  return {
    toggle({ id: habitId, doneDays }, day) {
      setTick({ habitId, earnedIds: badges.map(({ id }) => id) });
      attempt(tickHabit(client, person, habitId, day, !doneDays.has(day)));
    },
    celebration: earned && <BadgeDialog milestone={earned} onClose={() => setTick(undefined)} />,
  };
}
