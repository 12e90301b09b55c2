import { formatClock } from '@coached/domain/units/clock';
import { catchUp } from '@coached/domain/workouts/running/follow-along';
import { type Countdown, progressOf, type Turn } from '@coached/domain/workouts/running/workout';
import { compact } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform.ts';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useChange, useSecondsLeft, useWorkout } from '../player/use-workout.ts';
import { useSetText } from '../use-set-text.ts';
import { useSpoken } from './use-spoken.ts';

const COUNTED_ALOUD = 3;

const styles = StyleSheet.create({ figures: { fontSize: 72, lineHeight: 78 } });

/** Counts a step down, aloud too, and moves on when it ends. */
export function Clock({
  countdown,
  turn: { owner, set },
}: {
  countdown: Countdown;
  turn: Turn;
}): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const setText = useSetText();
  const left = useSecondsLeft(countdown);
  const hasBegun = useWorkout((workout) => progressOf(workout).done > 0);
  const endedAt = left === 0 && !countdown.pausedAt && countdown.endsAt;
  useEffect(() => (endedAt ? change(catchUp) : undefined), [change, endedAt]);
  const { chime } = usePlatform();
  useEffect(() => chime.ready(), [chime]);

  const { exercise, prescription } = owner;
  const isWork = countdown.phase === 'work';
  const isSecondSide = isWork && prescription.perSide && left <= countdown.seconds / 2;
  const rest = t(hasBegun ? 'workouts.player.countdown.rest' : 'workouts.player.along.getReady');
  const work = t(
    isSecondSide ? 'workouts.player.along.switchSides' : 'workouts.player.countdown.work',
  );
  const phase = isWork ? work : rest;

  function cue(): string | undefined {
    if (countdown.pausedAt || left === 0) return undefined;
    if (left <= COUNTED_ALOUD) return String(left);
    if (isSecondSide) return work;
    if (!isWork)
      return [rest, t('workouts.player.along.nextUp', { name: exercise.name })].join('. ');
    const amount =
      exercise.measure === 'time'
        ? t('workouts.player.along.seconds', { count: set.values.seconds })
        : setText({ ...set.values, weightKg: undefined }, exercise);
    return compact([exercise.name, amount]).join('. ');
  }
  useSpoken(cue());

  const label = countdown.pausedAt ? t('workouts.player.along.paused') : phase;
  return (
    <Stack gap={0} role="timer" aria-label={label}>
      <Text variant="strong" color={isWork ? 'accent' : 'muted'} centered>
        {label}
      </Text>
      <Text variant="title" figures centered maxFontSizeMultiplier={1.2} style={styles.figures}>
        {formatClock(left)}
      </Text>
    </Stack>
  );
}
