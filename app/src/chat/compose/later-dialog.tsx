import { comingMoment, laterForm } from '@coached/domain/chat/coach-tools';
import { addDays } from '@coached/domain/time/day';
import type { Instant } from '@coached/domain/time/instant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useToday } from '../../time/use-clock.ts';
import { FormPicker, FormText, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';

interface Props {
  text: string;
  onSave: (text: string, sendAt: Instant) => Promise<unknown>;
  onClose: () => void;
}

export function LaterDialog({ text, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { timezone } = useViewer();
  const today = useToday(timezone);
  const form = useSchemaForm(laterForm, { text, date: addDays(today, 1), time: '09:00' });
  return (
    <SaveDialog
      title={t('chat.schedule.later')}
      confirm={t('chat.schedule.confirm')}
      form={form}
      onSave={async (values) => onSave(values.text, comingMoment(values, timezone, client.now()))}
      onClose={onClose}
    >
      <FormText control={form.control} name="text" label={t('chat.field')} multiline />
      <Row top>
        <FormPicker
          control={form.control}
          name="date"
          mode="date"
          min={today}
          label={t('chat.schedule.date')}
          grow
        />
        <FormPicker
          control={form.control}
          name="time"
          mode="time"
          label={t('chat.schedule.time')}
          grow
        />
      </Row>
    </SaveDialog>
  );
}
