import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../platform/platform.ts';
import type { Monitor } from './sentry.ts';

/** Undefined unless the server's operator has set Sentry up. */
export const MonitorContext = createContext<Monitor | undefined>(undefined);

/** Traces how long a screen takes to draw for the first time. */
export function useOpeningTrace(name: string): void {
  const monitor = use(MonitorContext);
  const [startedAt] = useState(usePlatform().clock);
  const finish = useEffectEvent(() => monitor?.trace(name, startedAt));
  useEffect(() => finish(), []);
}
