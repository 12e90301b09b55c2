import type { Countdown, Turn } from '@coached/domain/workouts/running/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ExerciseVideo } from '../../exercises/exercise-video.tsx';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useSetText } from '../use-set-text.ts';
import { Clock } from './clock.tsx';

const styles = StyleSheet.create({
  step: { paddingBottom: 16 },
  sideways: { flexDirection: 'row' },
  stage: { flex: 2, justifyContent: 'center' },
  words: { justifyContent: 'center' },
  cues: { padding: 12 },
});

interface Props {
  countdown: Countdown;
  /** The set in progress, or the one that the rest leads to. */
  turn: Turn;
  next: Turn | undefined;
}

export function Step({ countdown, turn, next }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { exercise, prescription, sets } = turn.owner;
  const { name, videoKey } = exercise;
  const scheme = useSetText()(turn.set.values, exercise);
  const number = sets.findIndex(({ id }) => id === turn.set.id) + 1;
  const nextUp = (upcoming: Turn | undefined): string =>
    upcoming
      ? t('workouts.player.along.nextUp', { name: upcoming.owner.exercise.name })
      : t('workouts.player.along.last');
  const isWork = countdown.phase === 'work';
  return (
    <Stack grow style={[styles.step, width > height && styles.sideways]}>
      <Card flush style={styles.stage}>
        {videoKey !== null && <ExerciseVideo key={videoKey} name={name} videoKey={videoKey} fill />}
        <Text variant={videoKey ? 'caption' : 'strong'} color="muted" centered style={styles.cues}>
          {prescription.notes ?? exercise.cues.join(' ')}
        </Text>
      </Card>
      <Stack gap={4} grow={width > height} style={styles.words}>
        <Clock countdown={countdown} turn={turn} />
        <Text variant="heading" level={2} centered>
          {isWork ? name : nextUp(turn)}
        </Text>
        <Text color="muted" centered>
          {facts(
            prescription.perSide ? t('programs.eachSide', { scheme }) : scheme,
            t('workouts.player.along.setOf', { number, total: sets.length }),
          )}
        </Text>
        <Caption centered>{isWork ? nextUp(next) : '\u00a0'}</Caption>
      </Stack>
    </Stack>
  );
}
