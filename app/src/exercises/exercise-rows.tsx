import type { Exercise } from '@coached/domain/exercises/exercise';
import type { ReactNode } from 'react';
import { Card } from '../ui/card.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { ExerciseThumbnail } from './exercise-thumbnail.tsx';
import { useExerciseFacts } from './use-exercise-facts.ts';

export interface ExerciseGroup {
  title?: string;
  exercises: readonly Exercise[];
}

interface Props extends ExerciseGroup {
  trailing?: ReactNode;
  onPress: (exercise: Exercise) => void;
}

/** A card of a few exercises, or nothing if there are none. */
export function ExerciseRows({ title, exercises, trailing, onPress }: Props): ReactNode {
  const factsOf = useExerciseFacts();
  if (exercises.length === 0) return null;
  return (
    <Card flush title={title} role="group" aria-label={title}>
      {exercises.map((exercise) => (
        <ListRow
          key={exercise.id}
          leading={<ExerciseThumbnail exercise={exercise} />}
          title={exercise.name}
          detail={factsOf(exercise)}
          trailing={trailing}
          onPress={() => onPress(exercise)}
        />
      ))}
    </Card>
  );
}
