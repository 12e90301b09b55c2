import { getDashboard } from '@coached/domain/dashboard/routes';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { dashboardClients } from './clients.ts';

export const dashboard: Feature = {
  handlers: [
    handle(getDashboard, async (_, { services, actor }) => ({
      clients: await dashboardClients(services, actor.userId),
    })),
  ],
};
