import { addDays, type Day } from '@coached/domain/time/day';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NoPlan } from './no-plan.tsx';
import { usePlan } from './use-plan.ts';
import { WorkoutCard } from './workout-card.tsx';
import { WorkoutRow } from './workout-row.tsx';

const CATCH_UP_DAYS = 3;

/** One day's workouts. A free day offers the workout just missed, and shows the next. */
export function DayTraining({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const { today } = usePerson();
  const { workouts } = usePlan();
  const due = workouts.filter(({ date }) => date === day);
  if (due.length > 0)
    return due.map((workout) => <WorkoutCard key={workout.id} workout={workout} />);

  const next = workouts.find(
    ({ date, done, skipped }) => date > day && date >= today && !done && !skipped,
  );
  if (!next) return <NoPlan />;
  const last = workouts.findLast(({ date }) => date < today);
  const missed =
    day === today &&
    last &&
    !last.done &&
    !last.skipped &&
    last.date >= addDays(today, -CATCH_UP_DAYS) &&
    last;
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={Moon} />}
        title={t('programs.marks.rest')}
        detail={t(missed ? 'today.catchUp' : 'today.nextUp')}
      />
      {missed && <WorkoutRow workout={missed} />}
      <WorkoutRow workout={next} />
    </Card>
  );
}
