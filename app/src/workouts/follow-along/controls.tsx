import { togglePause } from '@coached/domain/workouts/running/countdown';
import { endStep, skipStep } from '@coached/domain/workouts/running/follow-along';
import type { Countdown } from '@coached/domain/workouts/running/workout';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { useChange } from '../player/use-workout.ts';

export function Controls({ countdown: { phase, pausedAt } }: { countdown: Countdown }): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  return (
    <Row wrap>
      <Button
        label={t('workouts.player.countdown.skip')}
        icon={SkipForward}
        large
        onPress={() => change(skipStep)}
      />
      <Button
        label={t(`workouts.player.along.${pausedAt ? 'resume' : 'pause'}`)}
        kind="primary"
        icon={pausedAt ? Play : Pause}
        large
        grow
        onPress={() => change(togglePause)}
      />
      <Button
        label={t('app.done')}
        icon={Check}
        large
        disabled={phase === 'rest'}
        onPress={() => change(endStep)}
      />
    </Row>
  );
}
