import { detailsEdit, detailsForm, detailsOf } from '@coached/domain/workouts/details';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { FormPicker, FormText, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { keypadFor } from '../../units/keypad.ts';

export function DetailsDialog({
  log,
  onClose,
}: {
  log: WorkoutLog;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { scope, today, timezone } = usePerson();
  const form = useSchemaForm(detailsForm(today), detailsOf(log, timezone));
  const { control } = form;
  return (
    <SaveDialog
      title={t('workouts.details.title')}
      form={form}
      onSave={(details) =>
        client.command((command) =>
          command.edit(scope, 'workoutLogs', log.id, detailsEdit(log, details, timezone)),
        )
      }
      onClose={onClose}
    >
      <FormText control={control} name="title" label={t('workouts.details.name')} />
      <Row top>
        <FormPicker
          control={control}
          name="date"
          mode="date"
          label={t('workouts.details.date')}
          max={today}
          grow
        />
        <FormPicker
          control={control}
          name="time"
          mode="time"
          label={t('workouts.details.time')}
          grow
        />
      </Row>
      <FormText
        {...keypadFor('reps')}
        control={control}
        name="minutes"
        label={t('workouts.details.minutes')}
      />
    </SaveDialog>
  );
}
