import type { Platform } from '@coached/app/src/platform/platform.ts';
import { createStandInHealthStore } from '../src/devices/health/store.ts';
import { createStandInWatchLink } from '../src/devices/watch/link.ts';

/** Gives a platform that lacks them a health store and a watch, both worked from /dev. */
export function withStandInWearables(platform: Platform): Platform {
  const { serverUrl } = platform.network;
  return {
    health: createStandInHealthStore(async () => (await fetch(`${serverUrl}/dev/health`)).json()),
    watch: createStandInWatchLink(serverUrl),
    ...platform,
  };
}
