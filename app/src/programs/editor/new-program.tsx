import { createProgram } from '@coached/client/programs/editor';
import { NEW_PROGRAM } from '@coached/domain/programs/program';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { NewButton } from '../../ui/new-button.tsx';

export function NewProgram(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  async function create(title: string): Promise<void> {
    go.to('ProgramEditor', { programId: await createProgram(client, { ...NEW_PROGRAM, title }) });
  }
  return <NewButton label={t('programs.new')} isMain onCreate={create} />;
}
