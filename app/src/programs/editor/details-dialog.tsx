import { GOALS, LEVELS } from '@coached/domain/accounts/profile';
import {
  description,
  type Program,
  PROGRAM_EQUIPMENT,
  title,
} from '@coached/domain/programs/program';
import { withDetails } from '@coached/domain/programs/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useBuilder, useRevise } from './builder.ts';

export function DetailsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { program } = useBuilder();
  const revise = useRevise();
  const edit = (fields: Partial<Program>): void => revise((sheet) => withDetails(sheet, fields));
  const levels = useOptions(LEVELS, (each) => `accounts.levels.${each}`);
  const goals = useOptions(GOALS, (each) => `accounts.goals.${each}`);
  const equipments = useOptions(PROGRAM_EQUIPMENT, (each) => `programs.equipments.${each}`);

  return (
    <Dialog
      title={t('programs.editor.details')}
      onClose={onClose}
      actions={<Button label={t('app.done')} kind="primary" grow onPress={onClose} />}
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
