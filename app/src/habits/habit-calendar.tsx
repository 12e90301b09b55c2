import { mayCheck } from '@coached/domain/habits/check';
import { habitMark, type HabitStanding } from '@coached/domain/habits/standing';
import { addDays, addMonths, type Day, startOfMonth } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useShelf } from '../sync/use-rows.ts';
import { MonthGrid } from '../time/month-grid.tsx';
import { useDates } from '../time/use-dates.ts';
import { Card } from '../ui/card.tsx';
import { Box, Touchable } from '../ui/elements';
import { Pager } from '../ui/pager.tsx';
import { DayMark } from './day-mark.tsx';
import { useTicking } from './use-ticking.tsx';

export function HabitCalendar({ habit }: { habit: HabitStanding }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { scope, today, isViewer } = usePerson();
  const [month, setMonth] = useState(startOfMonth(today));
  const isLoaded = useShelf(scope, 'habitChecks', month, addDays(month, 30));
  const { toggle, celebration } = useTicking();

  function cell(day: Day): ReactNode {
    const found = habitMark(habit, day, today);
    const mark = found === 'missed' && !isLoaded ? 'due' : found;
    const date = dates.day(day, 'full');
    const drawn = (
      <DayMark label={dates.day(day, 'dayOfMonth')} mark={mark} isToday={day === today} />
    );
    return isViewer && mark !== 'off' && mayCheck(day, today) ? (
      <Touchable
        role="checkbox"
        aria-label={date}
        aria-checked={mark === 'done'}
        onPress={() => toggle(habit, day)}
      >
        {drawn}
      </Touchable>
    ) : (
      <Box
        accessible
        role="img"
        aria-label={t('app.labelled', { label: date, value: t(`habits.marks.${mark}`) })}
      >
        {drawn}
      </Box>
    );
  }

  return (
    <Card gap={4}>
      <Pager
        title={dates.day(month, 'month')}
        earlier={t('habits.previousMonth')}
        later={t('habits.nextMonth')}
        isLatest={month >= startOfMonth(today)}
        onStep={(step) => setMonth(addMonths(month, step))}
      />
      <MonthGrid month={month}>{cell}</MonthGrid>
      {celebration}
    </Card>
  );
}
