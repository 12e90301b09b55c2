import { accountScope } from '@coached/domain/sync/scope';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { Notice } from '../navigation/notice.tsx';
import { useGo } from '../navigation/use-go.ts';
import { sourceName } from '../strings/source-name.ts';
import { useRows } from '../sync/use-rows.ts';

export function ReconnectNotice(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const lost = useRows(accountScope(useViewer().id), 'connections').find(
    ({ state }) => state === 'error',
  );
  return (
    lost && (
      <Notice
        tone="red"
        icon={Unplug}
        text={t('devices.lost', { name: sourceName(lost.id) })}
        action={{ label: t('devices.reconnect'), onPress: () => go.backTo('Devices') }}
      />
    )
  );
}
