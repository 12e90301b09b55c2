import { openExercise } from '@coached/domain/workouts/running/order';
import { progressOf } from '@coached/domain/workouts/running/workout';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseThumbnail } from '../../exercises/exercise-thumbnail.tsx';
import { usePrescriptionText } from '../../programs/use-prescription-text.ts';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { CheckMark } from '../../ui/check-mark.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useChange, useRunningExercise } from './use-workout.ts';

interface Props {
  itemId: string;
  tag: string | undefined;
}

export const ClosedExercise = memo(function ClosedExercise({ itemId, tag }: Props): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const textOf = usePrescriptionText();
  const shown = useRunningExercise(itemId, (running) => ({
    exercise: running.exercise,
    prescription: running.prescription,
    ...progressOf({ exercises: [running] }),
  }));
  if (!shown) return null;
  const { exercise, prescription, done, total } = shown;
  return (
    <Card flush>
      <ListRow
        leading={<ExerciseThumbnail exercise={exercise} />}
        title={exercise.name}
        detail={facts(tag, textOf(prescription), done > 0 && t('app.doneOf', { done, total }))}
        trailing={done > 0 && done === total && <CheckMark checked />}
        onPress={() => change((workout) => openExercise(workout, itemId))}
      />
    </Card>
  );
});
