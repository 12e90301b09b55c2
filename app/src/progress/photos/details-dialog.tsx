import { photoForm } from '@coached/domain/progress/form';
import { type PhotoDetails, POSES } from '@coached/domain/progress/photo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { FormChoice, FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';

interface Props extends PhotoDetails {
  title: string;
  onSave: (details: PhotoDetails) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function DetailsDialog({ date, pose, children, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { today } = usePerson();
  const form = useSchemaForm(photoForm(today), { date, pose });
  const poses = useOptions(POSES, (each) => `progress.photos.poses.${each}`);
  return (
    <SaveDialog {...props} form={form}>
      {children}
      <FormChoice
        control={form.control}
        name="pose"
        label={t('progress.photos.pose')}
        options={poses}
      />
      <FormPicker
        control={form.control}
        name="date"
        mode="date"
        label={t('progress.date')}
        max={today}
      />
    </SaveDialog>
  );
}
