import { termsOf } from '@coached/domain/workouts/terms';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseVideo } from '../../exercises/exercise-video.tsx';
import type { BlockTag } from '../../programs/use-block-tags.ts';
import { usePrescriptionText } from '../../programs/use-prescription-text.ts';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { ExerciseMenu } from './exercise-menu.tsx';
import { Remarks } from './remarks.tsx';
import { SetTable } from './set-table.tsx';
import { TermChip } from './term-chip.tsx';
import { useRunningExercise, useWorkout } from './use-workout.ts';

const styles = StyleSheet.create({
  about: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4 },
  title: { marginRight: -8, marginBottom: -8 },
  cues: { paddingHorizontal: 16, paddingBottom: 16 },
});

export function OpenExercise({
  itemId,
  tag,
}: {
  itemId: string;
  tag: BlockTag | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const textOf = usePrescriptionText();
  const isLive = useWorkout(({ mode }) => mode !== 'correction');
  const running = useRunningExercise(itemId, (each) => omit(each, ['sets']));
  if (!running) return null;
  const { exercise, prescription } = running;
  return (
    <Card flush role="group" aria-label={exercise.name}>
      {isLive && exercise.videoKey !== null && (
        <ExerciseVideo name={exercise.name} videoKey={exercise.videoKey} />
      )}
      <Stack gap={4} style={styles.about}>
        <Row style={styles.title}>
          <Text variant="heading" level={2} grow>
            {exercise.name}
          </Text>
          <ExerciseMenu
            exercise={exercise}
            prescription={prescription}
            isGrouped={tag !== undefined}
          />
        </Row>
        {isLive && (
          <Text variant="label" color="accent">
            {textOf(prescription, 'full')}
          </Text>
        )}
        <Remarks {...running} />
        <Row wrap gap={0}>
          {tag && <TermChip term={tag.term} label={tag.label} tone="accent" />}
          {termsOf(prescription).map((term) => (
            <TermChip key={term} term={term} label={t(`workouts.terms.${term}.name`)} />
          ))}
        </Row>
      </Stack>
      <SetTable exercise={exercise} prescription={prescription} />
      {isLive && exercise.cues.length > 0 && (
        <Caption style={styles.cues}>{exercise.cues.join(' ')}</Caption>
      )}
    </Card>
  );
}
