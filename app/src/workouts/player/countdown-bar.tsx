import { formatClock } from '@coached/domain/units/clock';
import { extendCountdown, stopCountdown } from '@coached/domain/workouts/running/countdown';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { Box } from '../../ui/elements';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Footer } from '../../ui/screen.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useShortcut } from '../../ui/use-shortcut';
import { useChange, useSecondsLeft, useWorkout } from './use-workout.ts';

const STEP = { seconds: 15 };

const Controls = memo(function Controls({ isRest }: { isRest: boolean }): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const extend = (seconds: number): void => change((workout) => extendCountdown(workout, seconds));
  const stop = (): void => change(stopCountdown);
  useShortcut('alt+s', stop);
  return (
    <>
      {isRest && (
        <>
          <Button
            label={t('workouts.player.countdown.less', STEP)}
            name={t('workouts.player.countdown.lessName', STEP)}
            onPress={() => extend(-STEP.seconds)}
          />
          <Button
            label={t('workouts.player.countdown.more', STEP)}
            name={t('workouts.player.countdown.moreName', STEP)}
            onPress={() => extend(STEP.seconds)}
          />
        </>
      )}
      <Button label={t(`workouts.player.countdown.${isRest ? 'skip' : 'stop'}`)} onPress={stop} />
    </>
  );
});

/** Times a rest or a set. It is hidden and not removed between them, so that a tick builds nothing. */
export function CountdownBar(): ReactNode {
  const { t } = useTranslation();
  const countdown = useWorkout((workout) => workout.countdown);
  const left = useSecondsLeft(countdown);
  const phase = countdown?.phase ?? 'rest';
  const title = t(`workouts.player.countdown.${phase}`);
  return (
    <Box style={{ display: left > 0 ? 'flex' : 'none' }}>
      <Footer width="form">
        <ProgressBar
          label={t('workouts.player.countdown.left')}
          value={left}
          max={countdown?.seconds ?? 0}
        />
        <Row wrap>
          <Stack gap={0} grow role="timer" aria-label={title}>
            <Caption>{title}</Caption>
            <Text variant="title" figures>
              {formatClock(left)}
            </Text>
          </Stack>
          <Controls isRest={phase === 'rest'} />
        </Row>
      </Footer>
    </Box>
  );
}
