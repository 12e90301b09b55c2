import { Refusal } from '@coached/domain/contract/problem';
import { type Provider, PROVIDERS } from '@coached/domain/devices/connection';
import { notOffered } from '@coached/domain/devices/routes';
import type { Services } from '../../services.ts';
import type { Settings } from '../../settings.ts';
import type { Adapter } from './adapter.ts';
import { fitbitAdapter } from './fitbit/adapter.ts';
import { garminAdapter } from './garmin/adapter.ts';
import { myFitnessPalAdapter } from './myfitnesspal/adapter.ts';
import { withingsAdapter } from './withings/adapter.ts';

const MAKERS = {
  garmin: garminAdapter,
  fitbit: fitbitAdapter,
  withings: withingsAdapter,
  myfitnesspal: myFitnessPalAdapter,
};

export function callbackPath(provider: Provider): string {
  return `/api/providers/${provider}/callback`;
}

export function webhookPath(provider: Provider, secret: string): string {
  return `/api/providers/${provider}/webhook/${secret}`;
}

export function offeredProviders(settings: Settings): Provider[] {
  return PROVIDERS.filter((provider) => settings.devices.credentials[provider]);
}

export function adapterOf({ settings, clock, t }: Services, provider: Provider): Adapter {
  const credentials = settings.devices.credentials[provider];
  if (!credentials) throw new Refusal(notOffered);
  const { clientId, clientSecret, baseUrl } = credentials;
  return MAKERS[provider]({
    client: { client_id: clientId, client_secret: clientSecret },
    redirectUri: settings.publicUrl + callbackPath(provider),
    webhookUrl: settings.publicUrl + webhookPath(provider, settings.devices.webhookSecret),
    settings: settings.devices,
    clock,
    t,
    at(url, query) {
      const address = new URL(baseUrl ? baseUrl + new URL(url).pathname : url);
      address.search = new URLSearchParams(query).toString();
      return address.href;
    },
  });
}
