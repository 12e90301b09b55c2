import { createForm } from '@coached/client/checkins/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { NewButton } from '../../ui/new-button.tsx';

export function NewCheckIn(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  async function create(title: string): Promise<void> {
    const formId = await createForm(client, { title, everyWeeks: 1, questions: [] });
    go.to('CheckInBuilder', { formId });
  }
  return <NewButton label={t('checkIns.new')} isMain onCreate={create} />;
}
