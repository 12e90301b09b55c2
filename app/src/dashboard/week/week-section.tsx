import { workoutsOfDays } from '@coached/domain/dashboard/comparison';
import { LOOK_BACK_DAYS, WEEK_DAYS } from '@coached/domain/dashboard/facts';
import { distinctWorkouts } from '@coached/domain/devices/duplicates';
import { addDays, daysBetween, daysFrom, startOfWeek } from '@coached/domain/time/day';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { usePlan } from '../../programs/plan/use-plan.ts';
import { FieldChart } from '../../progress/measurements/field-chart.tsx';
import { useCharted } from '../../progress/measurements/use-charted.ts';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { List } from '../../ui/list.tsx';
import { Pager } from '../../ui/pager.tsx';
import { DayByDay } from './day-by-day.tsx';
import { WorkoutReview } from './workout-review.tsx';

/** One week of a client on one page: training against its plan, and the days around it. */
export function WeekSection(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { scope, today, firstWeekday } = usePerson();
  const [weeksOn, setWeeksOn] = useState(0);
  const first = addDays(startOfWeek(today, firstWeekday), weeksOn * WEEK_DAYS);
  const last = addDays(first, WEEK_DAYS - 1);
  const days = daysFrom(first, WEEK_DAYS);
  // A workout may be done in another week than it was planned for.
  const since = addDays(first, -LOOK_BACK_DAYS);
  useShelf(scope, 'scheduledWorkouts', since);
  useShelf(scope, 'workoutLogs', since);
  const workouts = workoutsOfDays(
    days,
    usePlan().workouts,
    distinctWorkouts(useRows(scope, 'workoutLogs')),
  );
  const weight = useCharted(LOOK_BACK_DAYS + Math.max(0, daysBetween(last, today))).find(
    ({ field }) => field === 'weightKg',
  );
  return (
    <List
      spaced
      firstScreenItems={2}
      header={
        <>
          <Pager
            title={t('dashboard.week.span', {
              from: dates.day(first, 'short'),
              to: dates.day(last, 'short'),
            })}
            earlier={t('app.previousWeek')}
            later={t('app.nextWeek')}
            onStep={(step) => setWeeksOn(weeksOn + step)}
          />
          <DayByDay first={first} />
        </>
      }
      items={workouts}
      renderItem={(workout) => <WorkoutReview workout={workout} />}
      empty={<Empty icon={Dumbbell} tone="neutral" title={t('dashboard.week.noWorkouts')} />}
      footer={
        weight && (
          <Card style={workouts.length === 0 && { marginTop: 12 }}>
            <FieldChart {...weight} />
          </Card>
        )
      }
    />
  );
}
