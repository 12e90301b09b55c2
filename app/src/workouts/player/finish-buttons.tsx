import { discardWorkout, finishWorkout } from '@coached/client/workouts/player';
import { progressOf, type RunningWorkout } from '@coached/domain/workouts/running';
import { openExercise } from '@coached/domain/workouts/running-place';
import { exerciseToCorrect } from '@coached/domain/workouts/running-sets';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { toast } from '../../ui/toast';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useChange } from './use-change.ts';

export function FinishButton({ workout }: { workout: RunningWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const change = useChange();
  const [isAsking, setAsking] = useState(false);
  const { done, total } = progressOf(workout);
  const finish = (): Promise<void> =>
    finishWorkout(client).then(() => go.instead('Summary', { logId: workout.id }));

  function check(): void {
    const faulty = exerciseToCorrect(workout);
    if (faulty) {
      change((each) => openExercise(each, faulty.prescription.id));
      toast.error(t('workouts.correctFirst', { name: faulty.exercise.name }));
    } else if (done === 0) toast(t('workouts.tickFirst'));
    else if (done < total) setAsking(true);
    else attempt(finish());
  }

  return (
    <>
      <Button label={t('workouts.finish')} kind="primary" onPress={check} />
      {isAsking && (
        <Confirm
          title={t('workouts.unticked.title')}
          text={t('workouts.unticked.text', { count: total - done })}
          confirm={t('workouts.unticked.confirm')}
          cancel={t('workouts.keepGoing')}
          onConfirm={finish}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function DiscardButton(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('workouts.discard.action')} kind="quiet" onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('workouts.discard.title')}
          text={t('workouts.discard.text')}
          confirm={t('app.discard')}
          cancel={t('workouts.keepGoing')}
          destructive
          onConfirm={() => discardWorkout(client).then(go.back)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
