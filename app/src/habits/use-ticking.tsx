import { tickHabit } from '@coached/client/habits/habits';
import type { Badge } from '@coached/domain/achievements/badge';
import type { HabitStanding } from '@coached/domain/habits/standing';
import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { BadgeDialog } from '../achievements/badge-dialog.tsx';
import { useClient } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';

interface Ticking {
  toggle: (habit: HabitStanding, day: Day) => void;
  /** Shows only a badge that a tick here has just earned, so no other device celebrates it again. */
  celebration: ReactNode;
}

export function useTicking(): Ticking {
  const client = useClient();
  const attempt = useAttempt();
  const person = usePerson();
  const [earned, setEarned] = useState<Badge>();
  return {
    toggle: ({ id, doneDays }, day) =>
      attempt(
        tickHabit(client, person, id, day, !doneDays.has(day)).then(
          (badge) => badge && setEarned(badge),
        ),
      ),
    celebration: earned && <BadgeDialog milestone={earned} onClose={() => setEarned(undefined)} />,
  };
}
