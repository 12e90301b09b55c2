import { createProgram } from '@coached/client/programs/editor';
import { withDetails } from '@coached/domain/programs/sheet';
import { excerpt } from '@coached/domain/strings/excerpt';
import { accountScope } from '@coached/domain/sync/scope';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Confirm } from '../../ui/dialog.tsx';
import { Menu } from '../../ui/menu.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { usePrint } from '../use-print.ts';
import { useBuilder, useRevise } from './builder.ts';
import { DetailsDialog } from './details-dialog.tsx';

export function ProgramMenu(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const revise = useRevise();
  const print = usePrint();
  const { program, days } = useBuilder();
  const { id, title, archived } = program;

  async function duplicate(): Promise<void> {
    const copy = { ...program, title: excerpt(t('programs.editor.copyOf', { title }), 100) };
    go.to('ProgramEditor', { programId: await createProgram(client, copy, days) });
  }

  async function remove(): Promise<void> {
    await client.command((command) => command.delete(accountScope(client.userId), 'programs', id));
    go.toTab('Programs');
  }

  return (
    <Menu
      label={t('app.optionsFor', { name: title })}
      title={title}
      items={[
        {
          label: t('programs.editor.details'),
          icon: SlidersHorizontal,
          dialog: (close) => <DetailsDialog onClose={close} />,
        },
        { label: t('programs.editor.duplicate'), icon: Copy, onPress: () => attempt(duplicate()) },
        {
          label: t('programs.editor.print'),
          icon: Printer,
          onPress: () => attempt(print({ program, days })),
        },
        {
          label: t(archived ? 'programs.editor.restore' : 'programs.editor.archive'),
          icon: Archive,
          onPress: () => revise((sheet) => withDetails(sheet, { archived: !archived })),
        },
        {
          label: t('programs.editor.delete'),
          icon: Trash,
          destructive: true,
          dialog: (close) => (
            <Confirm
              title={t('programs.editor.deleteTitle', { title })}
              text={t('programs.editor.deleteText')}
              confirm={t('app.delete')}
              destructive
              onConfirm={remove}
              onClose={close}
            />
          ),
        },
      ]}
    />
  );
}
