import type { Platform } from '../platform.ts';
import { healthKit } from './health-kit/store.ts';
import { watchLink } from './watch-link.ts';

export const wearables: Pick<Platform, 'health' | 'watch'> = {
  health: healthKit,
  watch: watchLink,
};
