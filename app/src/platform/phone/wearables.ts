import type { Platform } from '../platform.ts';
import { healthConnect } from './health-connect/store.ts';

/** Android's. Each platform's libraries throw when they are loaded on the other. */
export const wearables: Pick<Platform, 'health' | 'watch'> = { health: healthConnect };
