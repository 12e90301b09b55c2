import { choice, list, nothing, record, requiredText } from '../contract/fields.ts';
import { APP_LINK } from '../contract/link.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { connectable, PROVIDERS } from './connection.ts';

export const notOffered = defineProblem(409, 'not-offered', 'devices.notOffered');
export const notConnected = defineProblem(409, 'not-connected', 'devices.notConnected');
export const nothingShared = defineProblem(403, 'nothing-shared', 'devices.setbacks.denied');
export const storeUnavailable = defineProblem(503, 'store-unavailable', 'devices.unavailable');
export const consentLapsed = defineProblem(422, 'consent-lapsed', 'devices.setbacks.lapsed');
export const providerBusy = defineProblem(503, 'provider-busy', 'devices.busy');

/** Why someone may come back from a consent page with no connection. */
export const SETBACKS = ['denied', 'lapsed', 'noProfile', 'failed'] as const;

export type Setback = (typeof SETBACKS)[number];

export const DEVICES_PATH = 'settings/devices';
export const DEVICES_LINK = APP_LINK + DEVICES_PATH;

const provider = choice(PROVIDERS);

export const listProviders = defineRoute({
  summary: 'List the providers that this server has credentials for',
  method: 'GET',
  path: '/api/providers',
  input: nothing,
  output: record({ offered: list(provider, PROVIDERS.length) }),
  access: { role: 'client' },
});

export const beginConnection = defineRoute({
  summary: "Give the address of a provider's consent page",
  method: 'POST',
  path: '/api/connections/:provider/consent',
  input: record({ provider, returnTo: choice(['web', 'app']) }),
  output: record({ url: requiredText(2000) }),
  access: { role: 'client' },
});

export const finishConnection = defineRoute({
  summary: 'Connect, with the ticket that the consent page led back with',
  method: 'POST',
  path: '/api/connections',
  input: record({ ticket: requiredText(100) }),
  output: record({ provider }),
  access: { role: 'client' },
});

export const syncConnection = defineRoute({
  summary: 'Read the latest from a provider, and test that access still holds',
  method: 'POST',
  path: '/api/connections/:provider/sync',
  input: record({ provider }),
  output: nothing,
  access: { role: 'client' },
});

export const endConnection = defineRoute({
  summary: 'Disconnect and revoke access, keeping what was imported',
  method: 'DELETE',
  path: '/api/connections/:id',
  input: record({ id: connectable }),
  output: nothing,
  access: { role: 'client' },
});
