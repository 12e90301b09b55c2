import { PRESCRIBED_QUANTITIES } from '@coached/domain/programs/prescription';
import { exerciseNote } from '@coached/domain/workouts/log';
import { represcribe } from '@coached/domain/workouts/running/exercises';
import { withExercise } from '@coached/domain/workouts/running/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedNoteField } from '../../exercises/page/standing-fields.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useChange, useRunningExercise } from './use-workout.ts';

export function NotesDialog({
  itemId,
  onClose,
}: {
  itemId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const change = useChange();
  const running = useRunningExercise(itemId, (each) => each);
  if (!running) return null;
  return (
    <Dialog
      title={running.exercise.name}
      onClose={onClose}
      actions={<Button label={t('app.done')} kind="primary" grow onPress={onClose} />}
    >
      <SavedText
        label={t('workouts.player.notes.today')}
        multiline
        pauseMs={0}
        schema={exerciseNote}
        value={running.note}
        onSave={(note) => change((workout) => withExercise(workout, itemId, () => ({ note })))}
      />
      <PinnedNoteField exerciseId={running.exercise.id} />
      <Row>
        <QuantityField
          label={t('programs.editor.rest')}
          quantity={PRESCRIBED_QUANTITIES.restSeconds}
          value={running.prescription.restSeconds}
          onChange={(restSeconds = 0) =>
            change((workout) => represcribe(workout, itemId, { restSeconds }))
          }
        />
      </Row>
    </Dialog>
  );
}
