import type { Exercise } from '@coached/domain/exercises/exercise';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { ExercisePicker } from './exercise-picker.tsx';
import type { ExerciseGroup } from './exercise-rows.tsx';
import { OwnExerciseDialog } from './own-exercise-dialog.tsx';

const MOST_MATCHES = 20;

interface Props {
  title: string;
  suggestions: readonly ExerciseGroup[];
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
}

/** Lets a client choose one exercise, or make their own. */
export function PickerDialog({ title, suggestions, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { scope } = usePerson();
  const [newName, setNewName] = useState<string>();

  function pick(exercise: Exercise): void {
    onClose();
    onPick(exercise);
  }

  if (newName !== undefined)
    return (
      <OwnExerciseDialog
        from={{ name: newName }}
        onSaved={pick}
        onClose={() => setNewName(undefined)}
      />
    );
  return (
    <Dialog title={title} tall onClose={onClose}>
      <ExercisePicker
        scope={scope}
        label={t('workouts.ownExercise.search')}
        autoFocus={suggestions.every(({ exercises }) => exercises.length === 0)}
        mostMatches={MOST_MATCHES}
        suggestions={suggestions}
        onPick={pick}
        onCreate={setNewName}
      />
    </Dialog>
  );
}
