import { runningWorkout, startWorkout } from '@coached/client/workouts/player';
import type { WorkoutOutline } from '@coached/domain/workouts/running/begin';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useClient } from '../sync/use-client.ts';
import { toast } from '../ui/toast';
import { useAttempt } from '../ui/use-attempt.ts';

/** Gives a function that opens the player on a new workout, or on the one still running. */
export function useStart(): (outline: WorkoutOutline) => void {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const { today } = usePerson();
  return (outline) => {
    if (client.draft(runningWorkout)) toast(t('workouts.finishFirst'));
    attempt(startWorkout(client, outline, today).then(() => go.backTo('Player')));
  };
}
