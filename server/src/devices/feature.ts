import { Refusal } from '@coached/domain/contract/problem';
import { PROVIDERS, unconnected } from '@coached/domain/devices/connection';
import { sendReport } from '@coached/domain/devices/health/report';
import * as routes from '@coached/domain/devices/routes';
import { accountScope } from '@coached/domain/sync/scope';
import { MINUTE_MS } from '@coached/domain/time/instant';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { writeScopes } from '../sync/writer.ts';
import { noteConnection } from './connections.ts';
import { beginConsent, finishConsent } from './consent.ts';
import { mountProviders } from './endpoints.ts';
import { findGrant } from './grants.ts';
import { backfill, pollProviders, queueSync, subscribeToProvider, syncProvider } from './jobs.ts';
import { offeredProviders } from './providers/adapters.ts';
import { ProviderFault } from './providers/transport.ts';
import { syncLink } from './reading.ts';
import { storeReport } from './reports.ts';
import { queueRevocations, revokeGrant } from './revocation.ts';

const CALLS_PER_ACCOUNT: Limit = { name: 'providers', tries: 60, perSeconds: 3600 };

export const devices: Feature = {
  tables: { consents: { holder: { user: ['userId'] } }, grants: { holder: { user: ['userId'] } } },
  jobs: [syncProvider, backfill, subscribeToProvider, pollProviders, revokeGrant],
  mount: mountProviders,
  hasSlowJobs: true,
  handlers: [
    handle(routes.listProviders, async (_, { services }) => ({
      offered: offeredProviders(services.settings),
    })),

    handle(
      routes.beginConnection,
      async ({ provider, returnTo }, { services, actor: { userId } }) => {
        await services.limiter.spend(CALLS_PER_ACCOUNT, userId);
        return { url: await beginConsent(services, { userId, provider }, returnTo) };
      },
    ),

    handle(routes.finishConnection, async ({ ticket }, { services, actor }) => ({
      provider: await finishConsent(services, actor.userId, ticket),
    })),

    handle(routes.syncConnection, async ({ provider }, { services, actor: { userId } }) => {
      await services.limiter.spend(CALLS_PER_ACCOUNT, userId);
      const link = { userId, provider };
      if (!(await findGrant(services.db, link))) throw new Refusal(routes.notConnected);
      await syncLink(services, link).catch(async (error: unknown) => {
        if (!(error instanceof ProviderFault)) throw error;
        await queueSync(services.db, link, MINUTE_MS);
        throw new Refusal(routes.providerBusy);
      });
      return {};
    }),

    handle(sendReport, async (report, { services, actor }) => {
      await storeReport(services, actor.userId, report);
      return {};
    }),

    handle(routes.endConnection, async ({ id }, { services, actor: { userId } }) => {
      const provider = PROVIDERS.find((each) => each === id);
      await writeScopes(services, [accountScope(userId)], async (writer) => {
        if (provider) await queueRevocations({ ...services, db: writer.db }, userId, [provider]);
        await noteConnection(writer, userId, id, ({ state }) => ({
          ...unconnected(id),
          ...(provider && state !== 'disconnected' && { state: 'revoked' }),
        }));
      });
      return {};
    }),
  ],
};
