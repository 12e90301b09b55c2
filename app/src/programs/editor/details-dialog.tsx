import type { ProgramEditor } from '@coached/client/programs/editor';
import { GOALS, LEVELS } from '@coached/domain/accounts/profile';
import {
  description,
  type Program,
  PROGRAM_EQUIPMENT,
  title,
} from '@coached/domain/programs/program';
import type { Edit } from '@coached/domain/sync/entities';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useOptions } from '../../strings/use-say.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Confirm, Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

interface Props {
  program: Program;
  editor: ProgramEditor;
  onClose: () => void;
}

export function DetailsDialog({ program, editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const attempt = useAttempt();
  const [isDeleting, setDeleting] = useState(false);
  const edit = (fields: Edit<'programs'>): void => attempt(editor.edit(fields));
  const levels = useOptions(LEVELS, (each) => `accounts.levels.${each}`);
  const goals = useOptions(GOALS, (each) => `accounts.goals.${each}`);
  const equipments = useOptions(PROGRAM_EQUIPMENT, (each) => `programs.equipments.${each}`);

  if (isDeleting) {
    return (
      <Confirm
        title={t('programs.editor.deleteTitle', { title: program.title })}
        text={t('programs.editor.deleteText')}
        confirm={t('app.delete')}
        destructive
        onConfirm={() => editor.delete().then(() => go.toTab('Programs'))}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('programs.editor.details')}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('programs.editor.delete')}
            kind="danger"
            onPress={() => setDeleting(true)}
          />
          <Button label={t('app.done')} kind="primary" grow onPress={onClose} />
        </>
      }
    >
      <SavedText
        label={t('programs.editor.name')}
        schema={title}
        value={program.title}
        onSave={(text) => edit({ title: text })}
      />
      <SavedText
        label={t('programs.editor.description')}
        multiline
        schema={description}
        value={program.description}
        onSave={(text) => edit({ description: text })}
      />
      <ChoiceField
        label={t('programs.level')}
        options={levels}
        value={program.level}
        onChange={(level) => edit({ level })}
      />
      <ChoiceField
        label={t('accounts.goal')}
        options={goals}
        value={program.goal}
        onChange={(goal) => edit({ goal })}
      />
      <ChoiceField
        label={t('programs.equipment')}
        options={equipments}
        value={program.equipment}
        onChange={(equipment) => edit({ equipment })}
      />
    </Dialog>
  );
}
