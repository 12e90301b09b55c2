import { calendarMark } from '@coached/domain/programs/overview';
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
import { usePlan } from '../programs/plan/use-plan.ts';
import { useRows } from '../sync/use-rows.ts';
import { useDates } from '../time/use-dates.ts';
import { WeekStrip } from '../time/week-strip.tsx';
import { useHasPainted } from '../ui/use-first-screen.ts';
import { DayTraining } from './day-training.tsx';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { scope, today } = usePerson();
  const logs = useRows(scope, 'workoutLogs');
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
          const mark = calendarMark(workouts, logs, each, today);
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
