import { runningWorkout } from '@coached/client/workouts/player';
import { progressOf, type RunningWorkout } from '@coached/domain/workouts/running';
import { currentExercise, openExercise } from '@coached/domain/workouts/running-place';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useDraft } from '../../sync/use-client.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Elapsed } from './elapsed.tsx';
import { ClosedExercise, OpenExercise } from './exercise-card.tsx';
import { DiscardButton, FinishButton } from './finish-buttons.tsx';
import { RestBar, useIsResting } from './rest-bar.tsx';
import { useChange } from './use-change.ts';

function Player({ workout }: { workout: RunningWorkout }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const change = useChange();
  const { done, total } = progressOf(workout);
  const current = currentExercise(workout);
  return (
    <Screen
      title={workout.title}
      subtitle={<Elapsed since={workout.startedAt} />}
      leading={
        <IconButton
          label={t('workouts.minimize')}
          kind="bare"
          icon={ChevronDown}
          onPress={go.back}
        />
      }
      actions={<FinishButton workout={workout} />}
      toolbar={<ProgressBar label={t('workouts.setsDone')} value={done} max={total} />}
      footer={useIsResting(workout) && <RestBar rest={workout.rest} />}
      width="form"
    >
      {workout.exercises.map((running) => {
        const { id } = running.prescription;
        return running === current ? (
          <OpenExercise key={id} running={running} />
        ) : (
          <ClosedExercise
            key={id}
            running={running}
            onOpen={() => change((each) => openExercise(each, id))}
          />
        );
      })}
      <DiscardButton />
    </Screen>
  );
}

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const workout = useDraft(runningWorkout);
  if (workout) return <Player workout={workout} />;
  return (
    <DetailScreen title={t('workouts.workout')}>
      <Empty icon={Dumbbell} title={t('workouts.noneRunning')}>
        <Button label={t('today.go')} kind="primary" onPress={() => go.toTab('Today')} />
      </Empty>
    </DetailScreen>
  );
}
