import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  daysFrom,
  startOfWeek,
} from '@coached/domain/time/day';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Caption } from '../ui/text.tsx';
import { useDates } from './use-dates.ts';

/** The days of the month that begins on `month`, in weeks, under the weekdays' letters. */
export function MonthGrid({
  month,
  children,
}: {
  month: Day;
  children: (day: Day) => ReactNode;
}): ReactNode {
  const dates = useDates();
  const first = startOfWeek(month, useViewer().firstWeekday);
  const last = addDays(addMonths(month, 1), -1);
  const weeks = chunk(daysFrom(first, Math.ceil((daysBetween(first, last) + 1) / 7) * 7), 7);
  return (
    <Stack gap={4}>
      <Row gap={4} aria-hidden>
        {daysFrom(first, 7).map((day) => (
          <Caption key={day} grow centered>
            {dates.day(day, 'weekdayLetter')}
          </Caption>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={4}>
          {week.map((day) => (
            <Stack key={day} grow>
              {day >= month && day <= last && children(day)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
