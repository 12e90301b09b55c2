import { getDashboard } from '@coached/domain/dashboard/routes';
import { pendingClientsOf } from '../coaching/invites.ts';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { dashboardClients } from './clients.ts';
import { departuresOf } from './departures.ts';
import { handOverPrivateRows, PRIVATE_ENTITIES, settlePrivateRows } from './private-rows.ts';
import { refreshDashboards } from './refresh.ts';

export const dashboard: Feature = {
  tables: { clientSummaries: { holder: { user: ['clientId'] } } },
  jobs: [refreshDashboards, handOverPrivateRows],
  effects: Object.fromEntries(PRIVATE_ENTITIES.map((entity) => [entity, settlePrivateRows])),
  handlers: [
    handle(getDashboard, async (_, { services, actor }) => ({
      clients: await dashboardClients(services, actor.userId),
      pending: await pendingClientsOf(services.db, actor.userId),
      left: await departuresOf(services, actor.userId),
    })),
  ],
};
