import { discardWorkout, finishWorkout } from '@coached/client/workouts/player';
import { progressOf, type RunningWorkout } from '@coached/domain/workouts/running/workout';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { useIfLoggable } from './use-if-loggable.ts';

function untickedIn(workout: RunningWorkout): number {
  const { done, total } = progressOf(workout);
  return total - done;
}

export function FinishButton({ large }: { large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const ifLoggable = useIfLoggable();
  const [asked, setAsked] = useState<RunningWorkout>();
  const finish = ({ id }: RunningWorkout): Promise<void> =>
    finishWorkout(client).then(() => go.instead('Summary', { logId: id }));

  return (
    <>
      <Button
        label={t('workouts.finish')}
        kind="primary"
        large={large}
        onPress={() =>
          ifLoggable((workout) => (untickedIn(workout) > 0 ? setAsked(workout) : finish(workout)))
        }
      />
      {asked && (
        <Confirm
          title={t('workouts.unticked.title')}
          text={t('workouts.unticked.text', { count: untickedIn(asked) })}
          confirm={t('workouts.unticked.confirm')}
          cancel={t('workouts.keepGoing')}
          onConfirm={() => finish(asked)}
          onClose={() => setAsked(undefined)}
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
      <Button
        label={t('workouts.discard.action')}
        kind="quiet"
        grow
        onPress={() => setAsking(true)}
      />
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
