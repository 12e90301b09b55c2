import { formatClock } from '@coached/domain/units/clock';
import { extendRest, restSecondsLeft, skipRest } from '@coached/domain/workouts/rest';
import type { RunningWorkout } from '@coached/domain/workouts/running';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../time/use-clock.ts';
import { Button } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useChange } from './use-change.ts';

const LOOK_EVERY_MS = 250;
const STEP_SECONDS = 15;

type Resting = Pick<RunningWorkout, 'rest'>;

export function useIsResting(workout: Resting): boolean {
  return useClock(LOOK_EVERY_MS, (now) => restSecondsLeft(workout, now) > 0);
}

export function RestBar({ rest }: Resting): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const left = useClock(LOOK_EVERY_MS, (now) => restSecondsLeft({ rest }, now));
  const step = { seconds: STEP_SECONDS };
  return (
    <>
      <ProgressBar label={t('workouts.rest.left')} value={left} max={rest?.seconds ?? 0} />
      <Row wrap>
        <Stack gap={0} grow role="timer" aria-label={t('workouts.rest.title')}>
          <Caption>{t('workouts.rest.title')}</Caption>
          <Text variant="title" figures>
            {formatClock(left)}
          </Text>
        </Stack>
        <Button
          label={t('workouts.rest.less', step)}
          name={t('workouts.rest.lessName', step)}
          onPress={() => change((workout) => extendRest(workout, -STEP_SECONDS))}
        />
        <Button
          label={t('workouts.rest.more', step)}
          name={t('workouts.rest.moreName', step)}
          onPress={() => change((workout) => extendRest(workout, STEP_SECONDS))}
        />
        <Button label={t('workouts.rest.skip')} onPress={() => change(skipRest)} />
      </Row>
    </>
  );
}
