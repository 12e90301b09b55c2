import { runningWorkout, startWorkout } from '@coached/client/workouts/player';
import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useClient, useSelected } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { toast } from '../ui/toast';
import { useAttempt } from '../ui/use-attempt.ts';

export function StartButton({ workout }: { workout: ScheduledWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const { today } = usePerson();
  const isRunning = useSelected(
    () => client.draft(runningWorkout)?.scheduledWorkoutId === workout.id,
  );

  async function start(): Promise<void> {
    if (!isRunning && client.draft(runningWorkout)) toast(t('workouts.finishFirst'));
    await startWorkout(client, workout, today);
    go.to('Player');
  }

  return (
    <Button
      label={t(isRunning ? 'workouts.continue' : 'workouts.start')}
      kind="primary"
      icon={Play}
      large
      onPress={() => attempt(start())}
    />
  );
}
