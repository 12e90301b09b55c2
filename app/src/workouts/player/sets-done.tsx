import { progressOf } from '@coached/domain/workouts/running/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { useWorkout } from './use-workout.ts';

export function SetsDone(): ReactNode {
  const { t } = useTranslation();
  const progress = useWorkout(progressOf);
  return (
    progress && (
      <ProgressBar
        label={t('workouts.player.setsDone')}
        value={progress.done}
        max={progress.total}
      />
    )
  );
}
