import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={Trash} tone="red" size={40} />}
        title={t('accounts.deletion.title')}
        detail={t('accounts.deletion.hint')}
        onPress={() => go.to('Deletion')}
      />
    </Card>
  );
}
