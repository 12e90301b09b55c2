import { getMonitoring } from '@coached/domain/monitoring/routes';
import { pick } from 'es-toolkit';
import type { Feature } from '../feature.ts';
import { handlePublic } from '../http/handler.ts';
import { mountMetrics } from './metrics.ts';

export const monitoring: Feature = {
  mount: mountMetrics,
  handlers: [
    handlePublic(getMonitoring, async (_, { services }) => pick(services.settings, ['sentry'])),
  ],
};
