import type { ProgramEditor } from '@coached/client/programs/editor';
import { usualPrescription } from '@coached/domain/programs/prescription';
import { description, type ProgramDay, title } from '@coached/domain/programs/program';
import type { Edit } from '@coached/domain/sync/entities';
import { WEEKDAYS } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '../../exercises/exercise-picker.tsx';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useAttempt, useUndoable } from '../../ui/use-attempt.ts';
import { type ChangeItems, ItemEditor } from './item-editor.tsx';

interface Props {
  day: ProgramDay;
  editor: ProgramEditor;
  onClose: () => void;
}

export function DayDialog({ day, editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useClient();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const edit = (fields: Edit<'programDays'>): void => attempt(editor.editDay(day.id, fields));
  const changeItems: ChangeItems = (change) => attempt(editor.changeItems(day.id, change));
  const numbers = WEEKDAYS.map((number) => ({
    value: number,
    label: String(number),
    name: t('programs.day', { day: number }),
  }));

  function remove(): void {
    onClose();
    undoable(editor.deleteDay(day.id), t('app.removed', { name: day.title }), () =>
      editor.addDay(day),
    );
  }

  return (
    <Dialog
      title={facts(t('programs.week', { week: day.week }), t('programs.day', { day: day.day }))}
      large
      onClose={onClose}
      actions={
        <>
          <Button label={t('programs.editor.removeWorkout')} kind="danger" onPress={remove} />
          <Button label={t('app.done')} kind="primary" grow onPress={onClose} />
        </>
      }
    >
      <SavedText
        label={t('programs.editor.workoutName')}
        selectTextOnFocus
        schema={title}
        value={day.title}
        onSave={(text) => edit({ title: text })}
      />
      <ChoiceField<number>
        label={t('programs.editor.dayOfWeek')}
        hint={t('programs.editor.dayHint')}
        even
        options={numbers}
        value={day.day}
        onChange={(number) => edit({ day: number })}
      />
      {day.items.map((item, index) => (
        <ItemEditor
          key={item.id}
          item={item}
          isFirst={index === 0}
          isLast={index === day.items.length - 1}
          changeItems={changeItems}
        />
      ))}
      <ExercisePicker
        onPick={(exercise) =>
          changeItems((items) => [...items, usualPrescription(newId(), exercise)])
        }
      />
      <SavedText
        label={t('programs.editor.notes')}
        multiline
        schema={description}
        value={day.notes}
        onSave={(notes) => edit({ notes })}
      />
    </Dialog>
  );
}
