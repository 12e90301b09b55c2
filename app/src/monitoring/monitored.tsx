import { createApi } from '@coached/client/api';
import type { Network } from '@coached/client/sync/keep-in-sync';
import { getMonitoring } from '@coached/domain/monitoring/routes';
import { type ReactNode, useEffect, useState } from 'react';
import { usePlatform } from '../platform/platform.ts';
import { CrashGuard } from './crash-guard.tsx';
import type { Monitor } from './sentry.ts';
import { MonitorContext } from './use-monitor.ts';

async function startMonitor(network: Network): Promise<Monitor | undefined> {
  const { sentry } = await createApi(network).call(getMonitoring, {});
  return sentry ? (await import('./sentry.ts')).startSentry(sentry) : undefined;
}

export function Monitored({
  userId,
  children,
}: {
  userId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const { network } = usePlatform();
  const [monitor, setMonitor] = useState<Monitor>();
  // An app that starts offline goes unmonitored.
  useEffect(() => void startMonitor(network).then(setMonitor, () => {}), [network]);
  useEffect(() => monitor?.identify(userId), [monitor, userId]);
  return (
    <MonitorContext value={monitor}>
      <CrashGuard>{children}</CrashGuard>
    </MonitorContext>
  );
}
