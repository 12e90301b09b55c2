import { healthBookmark } from '@coached/client/devices/health';
import { serveWatch } from '@coached/client/devices/watch';
import { useEffect } from 'react';
import { usePerson } from '../accounts/person.tsx';
import { usePlatform } from '../platform/platform.ts';
import { useSay } from '../strings/use-say.ts';
import { useClient, useSelected } from '../sync/use-client.ts';
import { healthSyncOf } from './health-sync.ts';

/** Reads the phone's health store and serves its watch, for as long as a client is signed in. */
export function Wearables(): null {
  const client = useClient();
  const say = useSay();
  const { health, watch, network } = usePlatform();
  const { roles, today } = usePerson();
  const isClient = roles.includes('client');
  const isConnected = useSelected(() => client.draft(healthBookmark) !== undefined);

  useEffect(() => {
    if (!health || !isConnected) return undefined;
    // It fails while the phone is offline or locked, and the next time reads the same again.
    const read = (): Promise<void> =>
      healthSyncOf(client, health)
        .sync()
        .catch(() => {});
    const stops = [health.onChange(read), network.onWake(() => void read())];
    void read();
    return () => stops.forEach((stop) => stop());
  }, [client, health, network, isConnected]);

  // It starts afresh each day, which nothing stored would otherwise tell it of.
  useEffect(
    () => (watch && isClient ? serveWatch(client, watch, say) : undefined),
    [client, watch, say, isClient, today],
  );
  return null;
}
