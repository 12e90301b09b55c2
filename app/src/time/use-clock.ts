import { type Day, dayIn } from '@coached/domain/time/day';
import { type Instant, MINUTE_MS } from '@coached/domain/time/instant';
import { useCallback, useSyncExternalStore } from 'react';
import { usePlatform } from '../platform/platform.ts';

/**
 * Something read off the clock, looked at again on each multiple of `everyMs` and whenever the app
 * wakes. The component renders only when the reading changes.
 */
export function useClock<Reading extends string | number | boolean>(
  everyMs: number,
  read: (now: Instant) => Reading,
): Reading {
  const { clock, network } = usePlatform();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function tick(): void {
        timer = setTimeout(tick, everyMs - (Date.parse(clock()) % everyMs));
        onTick();
      }
      tick();
      const stopWaking = network.onWake(onTick);
      return () => {
        clearTimeout(timer);
        stopWaking();
      };
    },
    [clock, network, everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock()));
}

export function useToday(timezone: string): Day {
  return useClock(MINUTE_MS, (now) => dayIn(timezone, now));
}
