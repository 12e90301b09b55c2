import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { DayHabits } from '../habits/day-habits.tsx';
import { StreakPill } from '../habits/streak.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { DayTraining } from '../programs/plan/day-training.tsx';
import { useDates } from '../time/use-dates.ts';
import { WeekStrip } from './week-strip.tsx';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = usePerson();
  // A choice of day holds only until midnight.
  const [chosen, setChosen] = useState<{ day: Day; on: Day }>();
  const day = chosen?.on === today ? chosen.day : today;
  return (
    <TabScreen
      eyebrow={dates.day(day, 'full')}
      title={day === today ? t('today.title') : dates.day(day, 'weekday')}
      actions={<StreakPill />}
    >
      <WeekStrip selected={day} onSelect={(next) => setChosen({ day: next, on: today })} />
      <DayTraining day={day} />
      <DayHabits day={day} />
    </TabScreen>
  );
}
