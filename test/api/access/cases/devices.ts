import { sendReport } from '@coached/domain/devices/health/report';
import * as routes from '@coached/domain/devices/routes';
import { type AccessCase, CLIENTS } from '../case.ts';

const provider = 'garmin';

// Each is about the caller's own connections, on a server with no provider set up.
export const cases: AccessCase[] = [
  { route: routes.listProviders, allowed: CLIENTS, input: () => ({}) },
  {
    route: routes.beginConnection,
    allowed: CLIENTS,
    input: () => ({ provider, returnTo: 'web' }),
    refusedAs: 'not-offered',
  },
  {
    route: routes.finishConnection,
    allowed: CLIENTS,
    input: () => ({ ticket: 'spent' }),
    refusedAs: 'consent-lapsed',
  },
  {
    route: routes.syncConnection,
    allowed: CLIENTS,
    input: () => ({ provider }),
    refusedAs: 'not-connected',
  },
  {
    route: sendReport,
    allowed: CLIENTS,
    input: () => ({ source: 'appleHealth', connects: true, kinds: ['steps'] }),
  },
  { route: routes.endConnection, allowed: CLIENTS, input: () => ({ id: provider }) },
];
