import { notFound } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useShelf, useShelvedRow } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { usePlan } from './use-plan.ts';
import { WorkoutCard } from './workout-card.tsx';

function Planned({ workoutId }: { workoutId: string }): ReactNode {
  const dates = useDates();
  const { scope, today, isViewer, displayName } = usePerson();
  const row = useShelvedRow(scope, 'scheduledWorkouts', workoutId);
  useShelf(scope, 'workoutLogs', row?.date ?? today);
  const workout = usePlan().workouts.find(({ id }) => id === workoutId);
  if (!workout) return row === undefined ? <AwaitedScreen /> : <DeadEnd problem={notFound} />;
  return (
    <DetailScreen
      title={dates.day(workout.date, 'full')}
      subtitle={!isViewer && displayName}
      width="form"
    >
      <WorkoutCard workout={workout} />
    </DetailScreen>
  );
}

export function PlannedScreen({
  workoutId,
  clientId,
}: {
  workoutId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <Planned workoutId={workoutId} />
    </ForPerson>
  );
}
