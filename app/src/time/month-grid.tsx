import { addMonths, type Day, daysBetween, daysFrom, startOfWeek } from '@coached/domain/time/day';
import { chunk } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Caption } from '../ui/text.tsx';
import { useDates } from './use-dates.ts';

function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const first = startOfWeek(month, firstWeekday);
  return chunk(daysFrom(first, Math.ceil(daysBetween(first, addMonths(month, 1)) / 7) * 7), 7);
}

/** The days of the month that begins on `month`, in weeks, under the weekdays' letters. */
export function MonthGrid({
  month,
  children,
}: {
  month: Day;
  children: (day: Day) => ReactNode;
}): ReactNode {
  const dates = useDates();
  const { firstWeekday } = useViewer();
  const weeks = useMemo(() => weeksOf(month, firstWeekday), [month, firstWeekday]);
  const next = addMonths(month, 1);
  return (
    <Stack gap={4}>
      <Row gap={4} aria-hidden>
        {weeks[0]?.map((day) => (
          <Caption key={day} grow centered>
            {dates.day(day, 'weekdayLetter')}
          </Caption>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={4}>
          {week.map((day) => (
            <Stack key={day} grow>
              {day >= month && day < next && children(day)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
