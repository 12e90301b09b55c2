import { beginLogExport } from '@coached/domain/transfer/routes';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { Icon } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useDownload } from './use-download.ts';

/** Saves the logs of the client on screen. */
export function ExportLogs(): ReactNode {
  const { t } = useTranslation();
  const { id: clientId, isViewer } = usePerson();
  const download = useDownload();
  return (
    !isViewer && (
      <ListRow
        leading={<Icon glyph={FileDown} color="accent" />}
        title={t('transfer.export.logs')}
        trailing={null}
        onPress={() => download(beginLogExport, { clientId })}
      />
    )
  );
}
