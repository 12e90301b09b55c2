import {
  MAX_EXTRA_SETS,
  movedItem,
  type Prescription,
  withJoin,
} from '@coached/domain/programs/prescription';
import { exerciseNote } from '@coached/domain/workouts/log';
import { range } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseListField } from '../../../exercises/exercise-list-field.tsx';
import { ExercisePicker } from '../../../exercises/exercise-picker.tsx';
import { useOwnScope } from '../../../exercises/use-own-exercises.ts';
import { useClient } from '../../../sync/use-client.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { ChoiceField } from '../../../ui/chips.tsx';
import { Dialog } from '../../../ui/dialog.tsx';
import { SavedText } from '../../../ui/saved-text.tsx';
import { SwitchRow } from '../../../ui/switch-row.tsx';
import { Caption } from '../../../ui/text.tsx';
import { useAttempt } from '../../../ui/use-attempt.ts';
import type { ChangeItems } from '../builder.ts';
import { NotationInput } from './notation-input.tsx';
import { ProgressionFields } from './progression-fields.tsx';

interface Props extends ComponentProps<typeof NotationInput> {
  items: Prescription[];
  changeItems: ChangeItems;
  onClose: () => void;
  children?: ReactNode;
}

const EXTRA_SETS = range(MAX_EXTRA_SETS + 1).map((value) => ({ value, label: String(value) }));

/** All that can be prescribed of one exercise, and the buttons that do what dragging does. */
export function ItemDialog({
  item,
  items,
  name,
  changeItem,
  changeItems,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useClient();
  const scope = useOwnScope();
  const attempt = useAttempt();
  const index = items.indexOf(item);
  const next = items[index + 1];
  const edit = (fields: Partial<Prescription>): void =>
    attempt(changeItem((current) => ({ ...current, ...fields })));
  const move = (by: number): void => attempt(changeItems((all) => movedItem(all, item.id, by)));
  return (
    <Dialog
      title={name}
      onClose={onClose}
      actions={
        <>
          <IconButton
            label={t('app.remove', { name })}
            kind="danger"
            icon={Trash}
            onPress={() => attempt(changeItems((all) => all.filter(({ id }) => id !== item.id)))}
          />
          <IconButton
            label={t('app.moveUp', { name })}
            kind="secondary"
            icon={ArrowUp}
            disabled={index === 0}
            onPress={() => move(-1)}
          />
          <IconButton
            label={t('app.moveDown', { name })}
            kind="secondary"
            icon={ArrowDown}
            disabled={!next}
            onPress={() => move(1)}
          />
          <Button label={t('app.done')} kind="primary" grow onPress={onClose} />
        </>
      }
    >
      <Card gap={4}>
        <NotationInput item={item} name={name} changeItem={changeItem} />
        <Caption>{t('programs.item.notationHint')}</Caption>
      </Card>
      {(['warmupSets', 'dropSets'] as const).map((field) => (
        <ChoiceField
          key={field}
          label={t(`programs.item.${field}`)}
          even
          options={EXTRA_SETS}
          value={item[field] ?? 0}
          onChange={(sets) => edit({ [field]: sets || undefined })}
        />
      ))}
      {next && (
        <SwitchRow
          label={t('programs.item.superset')}
          value={item.group !== undefined && item.group === next.group}
          onChange={(isJoined) =>
            attempt(changeItems((all) => withJoin(all, item.id, isJoined, newId())))
          }
        />
      )}
      <ProgressionFields
        value={item.progression}
        onChange={(progression) => edit({ progression })}
      />
      <SavedText
        label={t('programs.editor.notes')}
        multiline
        schema={exerciseNote}
        value={item.notes ?? ''}
        onSave={(notes) => edit({ notes: notes || undefined })}
      />
      <ExerciseListField
        label={t('programs.item.alternatives')}
        scope={scope}
        ids={item.alternativeIds ?? []}
        onChange={(alternativeIds) => edit({ alternativeIds })}
      />
      <ExercisePicker
        scope={scope}
        label={t('programs.item.replace')}
        onPick={({ id }) => edit({ exerciseId: id })}
      />
      {children}
    </Dialog>
  );
}
