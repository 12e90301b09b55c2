import { exerciseToCorrect } from '@coached/domain/workouts/running/checks';
import { openExercise } from '@coached/domain/workouts/running/order';
import { progressOf, type RunningWorkout } from '@coached/domain/workouts/running/workout';
import { identity } from 'es-toolkit';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { toast } from '../../ui/toast';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useStore, WorkoutContext } from './use-workout.ts';

type Proceed = (workout: RunningWorkout) => void | Promise<void>;

/** Gives a function that goes on if the workout can be logged, and otherwise says what to fix. */
export function useIfLoggable(): (proceed: Proceed) => void {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const store = useStore();
  const draft = use(WorkoutContext);

  async function check(proceed: Proceed): Promise<void> {
    // Takes its turn behind any tap or keystroke that is still being stored.
    await store(identity);
    const workout = client.draft(draft);
    const faulty = workout && exerciseToCorrect(workout);
    if (faulty) {
      toast.error(t('workouts.correctFirst', { name: faulty.exercise.name }));
      await store((each) => openExercise(each, faulty.prescription.id));
    } else if (workout && progressOf(workout).done > 0) await proceed(workout);
    else if (workout) toast(t('workouts.tickFirst'));
  }

  return (proceed) => attempt(check(proceed));
}
