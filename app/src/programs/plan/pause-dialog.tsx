import type { Enrollment } from '@coached/domain/programs/enrollment';
import { moveForm } from '@coached/domain/programs/replan';
import { addDays } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { useAct } from '../../sync/use-command.ts';
import { ChooseOne } from '../../ui/chips.tsx';
import { FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { Text } from '../../ui/text.tsx';

export function PauseDialog({
  enrollment,
  onClose,
}: {
  enrollment: Enrollment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { scope, today } = usePerson();
  const act = useAct(scope);
  const { id: enrollmentId, title, weekdays, time } = enrollment;
  const lengths = useOptions(['open', 'dated'], (each) => `programs.pause.lengths.${each}`);
  const [length, setLength] = useState('open');
  const form = useSchemaForm(moveForm, { date: addDays(today, 7), time });
  return (
    <SaveDialog
      title={t('programs.pause.title', { title })}
      confirm={t('programs.pause.action')}
      form={form}
      onSave={({ date: startDate }) =>
        length === 'open'
          ? act('pauseEnrollment', { enrollmentId, from: today })
          : act('replanEnrollment', { enrollmentId, from: today, startDate, weekdays, time })
      }
      onClose={onClose}
    >
      <Text>{t('programs.pause.text')}</Text>
      <ChooseOne<string>
        label={t('programs.pause.length')}
        options={lengths}
        value={length}
        onChange={(chosen) => {
          form.reset();
          setLength(chosen);
        }}
      />
      {length === 'dated' && (
        <FormPicker
          control={form.control}
          name="date"
          mode="date"
          label={t('programs.pause.backOn')}
          min={today}
        />
      )}
    </SaveDialog>
  );
}
