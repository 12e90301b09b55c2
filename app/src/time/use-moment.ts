import { dayIn } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import { timeIn } from '@coached/domain/time/zone';
import { useViewer } from '../accounts/person.tsx';
import { useToday } from './use-clock.ts';
import { useDates } from './use-dates.ts';

/** Gives words for when something happened: its time if that was the viewer's today, or else its day. */
export function useMoment(): (instant: Instant) => string {
  const dates = useDates();
  const { timezone } = useViewer();
  const today = useToday(timezone);
  return (instant) => {
    const day = dayIn(timezone, instant);
    return day === today ? dates.time(timeIn(timezone, instant)) : dates.near(day, today);
  };
}
