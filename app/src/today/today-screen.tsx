import { dayMark } from '@coached/domain/programs/adherence';
import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { DayActivity } from '../activity/day-activity.tsx';
import { DayCheckIns } from '../checkins/filling/day-check-ins.tsx';
import { DayHabits } from '../habits/day-habits.tsx';
import { StreakPill } from '../habits/streak.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { DayMeals } from '../nutrition/diary/day-meals.tsx';
import { DayTraining } from '../programs/plan/day-training.tsx';
import { usePlan } from '../programs/plan/use-plan.ts';
import { useDates } from '../time/use-dates.ts';
import { WeekStrip } from '../time/week-strip.tsx';
import { useHasPainted } from '../ui/use-first-screen.ts';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = usePerson();
  const { workouts } = usePlan();
  // A choice of day holds only until midnight.
  const [chosen, setChosen] = useState<{ day: Day; on: Day }>();
  const day = chosen?.on === today ? chosen.day : today;
  return (
    <TabScreen
      eyebrow={dates.day(day, 'full')}
      title={day === today ? t('today.title') : dates.day(day, 'weekday')}
      actions={<StreakPill />}
    >
      <WeekStrip
        selected={day}
        markOf={(each) => {
          const mark = dayMark(workouts, each, today);
          return { mark, label: t(`programs.marks.${mark}`) };
        }}
        onSelect={(next) => setChosen({ day: next, on: today })}
      />
      <DayTraining day={day} />
      <DayActivity day={day} />
      <DayCheckIns day={day} />
      <DayHabits day={day} />
      {useHasPainted() && <DayMeals day={day} />}
    </TabScreen>
  );
}
