import type { Day } from '@coached/domain/time/day';
import { dayOfTraining } from '@coached/domain/today/training';
import { compact } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { NoPlan } from '../programs/plan/no-plan.tsx';
import { usePlan } from '../programs/plan/use-plan.ts';
import { WorkoutCard } from '../programs/plan/workout-card.tsx';
import { WorkoutRow } from '../programs/plan/workout-row.tsx';
import { useRows } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { LogRow } from '../workouts/log/log-row.tsx';
import { OwnWorkouts } from '../workouts/routines/own-workouts.tsx';

/** One day's workouts. A free day offers the one just missed and the next, or else the routines. */
export function DayTraining({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const { scope, today } = usePerson();
  const logs = useRows(scope, 'workoutLogs');
  const { due, logged, missed, next } = dayOfTraining(usePlan().workouts, logs, day, today);
  const isFree = due.length === 0;
  const offered = isFree ? compact([missed, next]) : [];
  const hasTrained = logged.length > 0;

  return (
    <>
      {due.map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} />
      ))}
      {hasTrained && (
        <Card flush title={t('programs.marks.done')}>
          {logged.map((log) => (
            <LogRow key={log.id} log={log} />
          ))}
        </Card>
      )}
      {offered.length > 0 && (
        <Card flush title={hasTrained ? t('today.toDo') : undefined}>
          {!hasTrained && (
            <ListRow
              leading={<IconTile glyph={Moon} />}
              title={t('programs.marks.rest')}
              detail={t(missed ? 'today.catchUp' : 'today.nextUp')}
            />
          )}
          {offered.map((workout) => (
            <WorkoutRow key={workout.id} workout={workout} />
          ))}
        </Card>
      )}
      {isFree && !next && (
        <>
          <NoPlan />
          {day === today && <OwnWorkouts />}
        </>
      )}
    </>
  );
}
