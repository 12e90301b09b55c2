import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { useWorkout } from './player/use-workout.ts';
import { useStart } from './use-start.ts';

export function StartButton({ workout }: { workout: ScheduledWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const start = useStart();
  const isRunning = useWorkout(({ scheduledWorkoutId }) => scheduledWorkoutId === workout.id);
  return (
    <Button
      label={t(isRunning ? 'workouts.continue' : 'workouts.start')}
      kind="primary"
      icon={Play}
      large
      onPress={() =>
        isRunning ? go.to('Player') : start({ ...workout, scheduledWorkoutId: workout.id })
      }
    />
  );
}
