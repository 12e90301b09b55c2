import { healthBookmark } from '@coached/client/devices/health';
import type { HealthStore } from '@coached/client/devices/health-store';
import type { WatchLink } from '@coached/client/devices/watch';
import {
  HEALTH_STORES,
  type HealthStoreName,
  unconnected,
} from '@coached/domain/devices/connection';
import { endConnection } from '@coached/domain/devices/routes';
import { useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/platform.ts';
import { sourceName } from '../strings/source-name.ts';
import { useCall } from '../sync/use-call.ts';
import { useClient, useDraft } from '../sync/use-client.ts';
import { Banner } from '../ui/banner.tsx';
import { Card } from '../ui/card.tsx';
import { IconTile } from '../ui/icon.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Pill } from '../ui/pill.tsx';
import { ConnectionButtons } from './connection-buttons.tsx';
import { ConnectionCard } from './connection-card.tsx';
import { healthSyncOf } from './health-sync.ts';
import { useConnection } from './use-connection.ts';

function OwnStoreCard({ store }: { store: HealthStore }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const bookmark = useDraft(healthBookmark);
  const known = useConnection(store.name);
  const connection = bookmark ? known : unconnected(store.name);
  const { connect, sync, disconnect } = healthSyncOf(client, store);
  return (
    <ConnectionCard connection={connection}>
      {bookmark?.foundNothing && known.state === 'connected' && (
        <Banner tone="gold" text={t(`devices.foundNothing.${store.name}`)} />
      )}
      <ConnectionButtons
        connection={connection}
        onConnect={() => connect().then(client.sync)}
        onSync={() => sync().then(client.sync)}
        onDisconnect={() => disconnect().then(client.sync)}
      />
    </ConnectionCard>
  );
}

/** A health store that is connected on another of the user's devices. */
function OtherStoreCard({ id }: { id: HealthStoreName }): ReactNode {
  const connection = useConnection(id);
  const end = useCall(endConnection);
  return (
    connection.state !== 'disconnected' && (
      <ConnectionCard connection={connection}>
        <ConnectionButtons connection={connection} onDisconnect={() => end.mutateAsync({ id })} />
      </ConnectionCard>
    )
  );
}

function WatchCard({ link }: { link: WatchLink }): ReactNode {
  const { t } = useTranslation();
  const { data: isInstalled } = useQuery({ queryKey: ['watch'], queryFn: link.isInstalled });
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={Watch} tone={isInstalled ? 'accent' : 'neutral'} />}
        title={sourceName('appleWatch')}
        detail={t(isInstalled ? 'devices.watch.brings' : 'devices.watch.install')}
        trailing={isInstalled && <Pill tone="accent" label={t('devices.states.connected')} />}
      />
    </Card>
  );
}

/** What is reached through a phone, and not by the server. */
export function PhoneCards(): ReactNode {
  const { t } = useTranslation();
  const { health, watch } = usePlatform();
  return (
    <>
      {HEALTH_STORES.map((id) =>
        id === health?.name ? (
          <OwnStoreCard key={id} store={health} />
        ) : (
          <OtherStoreCard key={id} id={id} />
        ),
      )}
      {watch && <WatchCard link={watch} />}
      {!health && <Banner icon={Smartphone} text={t('devices.onPhone')} />}
    </>
  );
}
