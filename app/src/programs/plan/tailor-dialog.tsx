import type { CalendarWorkout } from '@coached/domain/programs/overview';
import { description, title } from '@coached/domain/programs/program';
import type { Tailorable } from '@coached/domain/programs/tailor';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useAct } from '../../sync/use-command.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { Caption } from '../../ui/text.tsx';
import { UndoButton, useUndo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import type { ChangeItems } from '../editor/builder.ts';
import { ItemList } from '../editor/items/item-list.tsx';

export function TailorDialog({
  workout,
  onClose,
}: {
  workout: CalendarWorkout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const undo = useUndo();
  const { scope, today, displayName } = usePerson();
  const act = useAct(scope);
  const before = pick(workout, ['title', 'notes', 'items']);

  async function tailor(fields: Partial<Tailorable>): Promise<void> {
    const subject = { workoutId: workout.id, from: today };
    const after = { ...before, ...fields };
    await act('tailorWorkout', { ...subject, before, after });
    undo.remember(() => act('tailorWorkout', { ...subject, before: after, after: before }));
  }
  const changeItems: ChangeItems = (change) => tailor({ items: change(before.items) });

  return (
    <Dialog
      title={t('programs.tailor.action')}
      onClose={onClose}
      actions={
        <>
          <UndoButton undo={undo} />
          <Button label={t('app.done')} kind="primary" grow onPress={onClose} />
        </>
      }
    >
      <Caption>{t('programs.tailor.hint', { name: displayName })}</Caption>
      <SavedText
        label={t('programs.editor.workoutName')}
        schema={title}
        value={before.title}
        onSave={(typed) => attempt(tailor({ title: typed }))}
      />
      <ItemList items={before.items} changeItems={changeItems} />
      <SavedText
        label={t('programs.editor.notes')}
        multiline
        schema={description}
        value={before.notes}
        onSave={(notes) => attempt(tailor({ notes }))}
      />
    </Dialog>
  );
}
