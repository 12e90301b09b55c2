import { notFound } from '@coached/domain/contract/problem';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { ExerciseRows } from '../../exercises/exercise-rows.tsx';
import { useExercises } from '../../exercises/use-exercises.ts';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useShelf, useShelvedRow } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { usePlan } from './use-plan.ts';
import { WorkoutCard } from './workout-card.tsx';

function Planned({ workoutId }: { workoutId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const { scope, today, clientId, isViewer, displayName } = usePerson();
  const exercises = useExercises(scope);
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
      <ExerciseRows
        title={t('exercises.title')}
        exercises={uniq(workout.items.flatMap(({ exerciseId }) => exercises.get(exerciseId) ?? []))}
        onPress={({ id }) => go.to('Exercise', { exerciseId: id, clientId })}
      />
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
