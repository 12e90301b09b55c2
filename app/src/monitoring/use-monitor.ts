import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { usePlatform } from '../platform/platform.ts';
import type { Monitor } from './sentry.ts';

/** Undefined unless the server's operator has set Sentry up. */
export const MonitorContext = createContext<Monitor | undefined>(undefined);

/** Traces how long the screen beside it takes to draw. */
export function OpeningTrace({ name }: { name: string }): null {
  const monitor = use(MonitorContext);
  const [startedAt] = useState(usePlatform().clock);
  const finish = useEffectEvent(() => monitor?.trace(name, startedAt));
  useEffect(() => finish(), []);
  return null;
}
