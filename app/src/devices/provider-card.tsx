import { isUnwanted, type Provider } from '@coached/domain/devices/connection';
import {
  beginConnection,
  DEVICES_LINK,
  endConnection,
  syncConnection,
} from '@coached/domain/devices/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { usePlatform } from '../platform/platform.ts';
import { useCall } from '../sync/use-call.ts';
import { Caption } from '../ui/text.tsx';
import { ConnectionButtons } from './connection-buttons.tsx';
import { ConnectionCard } from './connection-card.tsx';
import { useConnection } from './use-connection.ts';

export function ProviderCard({
  provider,
  isOffered,
}: {
  provider: Provider;
  isOffered: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { transport, openConsentPage } = usePlatform();
  const connection = useConnection(provider);
  const begin = useCall(beginConnection);
  const sync = useCall(syncConnection);
  const end = useCall(endConnection);

  async function connect(): Promise<void> {
    const { url } = await begin.mutateAsync({
      provider,
      returnTo: transport === 'cookie' ? 'web' : 'app',
    });
    const back = await openConsentPage(url, DEVICES_LINK);
    if (back) go.to('Devices', Object.fromEntries(new URL(back).searchParams));
  }

  return (
    <ConnectionCard connection={connection}>
      {isOffered || !isUnwanted(connection.state) ? (
        <ConnectionButtons
          connection={connection}
          onConnect={connect}
          onSync={() => sync.mutateAsync({ provider })}
          onDisconnect={() => end.mutateAsync({ id: provider })}
        />
      ) : (
        <Caption>
          {t(provider === 'myfitnesspal' ? 'devices.throughPhone' : 'devices.notOffered')}
        </Caption>
      )}
    </ConnectionCard>
  );
}
