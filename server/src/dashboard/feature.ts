import { getDashboard } from '@coached/domain/dashboard/routes';
import { pendingClientsOf } from '../coaching/invites.ts';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { dashboardClients } from './clients.ts';

export const dashboard: Feature = {
  tables: { clientSummaries: { holder: { user: ['clientId'] } } },
  handlers: [
    handle(getDashboard, async (_, { services, actor }) => ({
      clients: await dashboardClients(services, actor.userId),
      pending: await pendingClientsOf(services.db, actor.userId),
    })),
  ],
};
