import { markOf } from '@coached/domain/programs/adherence';
import type { CalendarWorkout } from '@coached/domain/programs/overview';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { MarkPill } from './mark-pill.tsx';

export function WorkoutRow({ workout }: { workout: CalendarWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { today, clientId } = usePerson();
  const { id: workoutId, logId, date, week } = workout;
  return (
    <ListRow
      title={workout.title}
      detail={facts(useDates().near(date, today), t('programs.week', { week }))}
      trailing={markOf(workout, today) === 'planned' ? undefined : <MarkPill workout={workout} />}
      onPress={() =>
        logId
          ? go.to('WorkoutLog', { logId, clientId })
          : go.to('PlannedWorkout', { workoutId, clientId })
      }
    />
  );
}
