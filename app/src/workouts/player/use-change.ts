import { changeWorkout } from '@coached/client/workouts/player';
import type { RunningWorkout } from '@coached/domain/workouts/running';
import { useClient } from '../../sync/use-client.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

/** Gives the function through which every tap and keystroke of a workout is stored. */
export function useChange(): (change: (workout: RunningWorkout) => RunningWorkout) => void {
  const client = useClient();
  const attempt = useAttempt();
  return (change) => attempt(changeWorkout(client, change));
}
