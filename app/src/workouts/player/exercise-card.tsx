import type { RunningExercise } from '@coached/domain/workouts/running';
import { isFinished } from '@coached/domain/workouts/running-place';
import { addSet } from '@coached/domain/workouts/running-sets';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseThumbnail } from '../../exercises/exercise-thumbnail.tsx';
import { ExerciseVideo } from '../../exercises/exercise-video.tsx';
import { usePrescriptionText } from '../../programs/use-prescription-text.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { CheckMark } from '../../ui/check-mark.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { SetHeadings, SetRow } from './set-row.tsx';
import { useChange } from './use-change.ts';

const styles = StyleSheet.create({
  about: { padding: 16, paddingBottom: 12 },
  foot: { paddingVertical: 4 },
});

export function OpenExercise({ running }: { running: RunningExercise }): ReactNode {
  const { t } = useTranslation();
  const { newId } = useClient();
  const change = useChange();
  const amounts = useAmounts();
  const { exercise, prescription, sets, lastSets } = running;
  const { restSeconds, notes } = prescription;
  const rest =
    restSeconds > 0 &&
    t('workouts.rest.prescribed', { time: amounts.full(restSeconds, 'duration') });
  return (
    <Card flush role="group" aria-label={exercise.name}>
      {exercise.videoKey !== null && (
        <ExerciseVideo name={exercise.name} videoKey={exercise.videoKey} />
      )}
      <Stack gap={4} style={styles.about}>
        <Text variant="heading" level={2}>
          {exercise.name}
        </Text>
        <Text variant="label" color="accent">
          {facts(usePrescriptionText()(prescription), rest)}
        </Text>
        {Boolean(notes) && <Text>{notes}</Text>}
        <Caption>{exercise.cues.join(' ')}</Caption>
      </Stack>
      <SetHeadings exercise={exercise} />
      {sets.map((set, index) => (
        <SetRow
          key={set.id}
          set={set}
          number={index + 1}
          last={lastSets[index]}
          exercise={exercise}
        />
      ))}
      <Row style={styles.foot}>
        <Button
          label={t('workouts.addSet')}
          kind="plain"
          icon={Plus}
          onPress={() => change((workout) => addSet(workout, prescription.id, newId()))}
        />
      </Row>
    </Card>
  );
}

export function ClosedExercise({
  running,
  onOpen,
}: {
  running: RunningExercise;
  onOpen: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { exercise, prescription, sets } = running;
  const done = sets.filter(({ doneAt }) => doneAt).length;
  return (
    <Card flush>
      <ListRow
        leading={<ExerciseThumbnail exercise={exercise} />}
        title={exercise.name}
        detail={facts(
          usePrescriptionText()(prescription),
          done > 0 && t('app.doneOf', { done, total: sets.length }),
        )}
        trailing={isFinished(running) && <CheckMark checked />}
        onPress={onOpen}
      />
    </Card>
  );
}
