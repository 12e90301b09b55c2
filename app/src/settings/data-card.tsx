import { beginExport } from '@coached/domain/transfer/routes';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { useDownload } from '../transfer/use-download.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const download = useDownload();
  return (
    <Card flush title={t('transfer.yourData')}>
      <ListRow
        leading={<IconTile glyph={FileUp} size={40} />}
        title={t('transfer.title')}
        detail={t('transfer.hint')}
        onPress={() => go.to('Imports')}
      />
      <ListRow
        leading={<IconTile glyph={FileDown} size={40} />}
        title={t('transfer.export.title')}
        detail={t('transfer.export.hint')}
        trailing={null}
        onPress={() => download(beginExport, {})}
      />
      <ListRow
        leading={<IconTile glyph={Trash} tone="red" size={40} />}
        title={t('accounts.deletion.title')}
        detail={t('accounts.deletion.hint')}
        onPress={() => go.to('Deletion')}
      />
    </Card>
  );
}
