import { correctionOf, saveCorrection } from '@coached/client/workouts/correction';
import { discardWorkout } from '@coached/client/workouts/player';
import { notFound } from '@coached/domain/contract/problem';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { ExerciseList } from '../player/exercise-list.tsx';
import { useIfLoggable } from '../player/use-if-loggable.ts';
import { WorkoutContext } from '../player/use-workout.ts';

function Correction({ logId, title }: { logId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const ifLoggable = useIfLoggable();
  const save = (): void => ifLoggable(() => saveCorrection(client, logId).then(go.back));
  const discard = (): void => attempt(discardWorkout(client, correctionOf(logId)).then(go.back));
  return (
    <DetailScreen
      title={t('workouts.correction.title')}
      subtitle={title}
      actions={<Button label={t('app.save')} kind="primary" onPress={save} />}
      width="form"
      fill
    >
      <ExerciseList
        footer={<Button label={t('workouts.correction.discard')} kind="quiet" onPress={discard} />}
      />
    </DetailScreen>
  );
}

/** The player's list, working on a finished log. */
export function CorrectionScreen({ logId }: { logId: string }): ReactNode {
  const client = useClient();
  const draft = useMemo(() => correctionOf(logId), [logId]);
  // Read once: saving removes the draft just before the screen closes.
  const title = useMemo(() => client.draft(draft)?.title, [client, draft]);
  if (title === undefined) return <DeadEnd problem={notFound} />;
  return (
    <WorkoutContext value={draft}>
      <Correction logId={logId} title={title} />
    </WorkoutContext>
  );
}
