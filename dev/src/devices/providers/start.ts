import type { Clock } from '@coached/domain/time/instant';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { STAND_IN_CLIENT } from '../authority.ts';
import type { ProviderStandIn } from '../stand-in.ts';
import { mountFitbit } from './fitbit.ts';
import { mountGarmin } from './garmin.ts';
import { mountMyFitnessPal } from './myfitnesspal.ts';
import { mountWithings } from './withings.ts';

const WEBHOOK_SECRET = 'a-webhook-secret-known-to-everyone';

const MOUNTS = {
  garmin: mountGarmin,
  fitbit: mountFitbit,
  withings: mountWithings,
  myfitnesspal: mountMyFitnessPal,
};

export interface ProviderStandIns extends AsyncDisposable {
  byName: Map<string, ProviderStandIn>;
  /** The settings that point a server at them. */
  environment: Record<string, string>;
}

/** Serves each provider's own paths, under its name. */
export async function startProviders(
  publicUrl: string,
  clock: Clock,
  timezone: string,
): Promise<ProviderStandIns> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(formbody);
  const byName = new Map<string, ProviderStandIn>();
  for (const [name, mount] of Object.entries(MOUNTS)) {
    const webhook = {
      url: `${publicUrl}/api/providers/${name}/webhook/${WEBHOOK_SECRET}`,
      secret: WEBHOOK_SECRET,
    };
    await server.register(
      async (http) => void byName.set(name, mount({ http, clock, timezone, webhook })),
      { prefix: `/${name}` },
    );
  }
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  const credentials = Object.keys(MOUNTS).flatMap((name) => [
    [`${name.toUpperCase()}_CLIENT_ID`, STAND_IN_CLIENT.id],
    [`${name.toUpperCase()}_CLIENT_SECRET`, STAND_IN_CLIENT.secret],
    [`${name.toUpperCase()}_URL`, `${address}/${name}`],
  ]);
  return {
    byName,
    environment: { ...Object.fromEntries(credentials), WEBHOOK_SECRET, GARMIN_ENTERPRISE: 'true' },
    [Symbol.asyncDispose]: () => server.close(),
  };
}
