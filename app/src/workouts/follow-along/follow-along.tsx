import { changeSettings, ownSettings } from '@coached/client/workouts/settings';
import { showList } from '@coached/domain/workouts/running/follow-along';
import { turnAfter } from '@coached/domain/workouts/running/order';
import { locate } from '@coached/domain/workouts/running/workout';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { IconButton } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { FinishButton } from '../player/finish-buttons.tsx';
import { SetsDone } from '../player/sets-done.tsx';
import { useChange, useWorkout } from '../player/use-workout.ts';
import { Controls } from './controls.tsx';
import { Step } from './step.tsx';
import { useSpoken } from './use-spoken.ts';

/** Plays the running workout hands-free. */
export function FollowAlong(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const change = useChange();
  const { speaks } = useSelected(ownSettings);
  const title = useWorkout((workout) => workout.title) ?? '';
  const step = useWorkout((workout) => {
    const { countdown } = workout;
    const turn = locate(workout, countdown?.setId);
    return countdown && turn && { countdown, turn, next: turnAfter(workout, turn.set.id) };
  });
  const end = t('workouts.player.along.end');
  useSpoken(step ? undefined : end);

  return (
    <Screen
      title={title}
      leading={
        <IconButton
          label={t('workouts.player.along.list')}
          kind="bare"
          icon={List}
          onPress={() => change(showList)}
        />
      }
      actions={
        <IconButton
          label={t(`workouts.player.along.${speaks ? 'mute' : 'unmute'}`)}
          kind="bare"
          icon={speaks ? Volume2 : VolumeOff}
          onPress={() => attempt(changeSettings(client, () => ({ speaks: !speaks })))}
        />
      }
      toolbar={<SetsDone />}
      footer={step ? <Controls countdown={step.countdown} /> : <FinishButton large />}
      width="full"
      fill
    >
      {step ? <Step {...step} /> : <Empty icon={Check} title={end} />}
    </Screen>
  );
}
