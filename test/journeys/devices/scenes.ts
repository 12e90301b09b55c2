import { syncConnection } from '@coached/domain/devices/routes';
import { newPerson } from '../../harness/people.ts';
import { connectProvider } from '../../harness/providers.ts';
import { button } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  list: {
    async as({ server }) {
      const client = await newPerson(server, 'client');
      await connectProvider(server, client, 'garmin', {
        isTicked: (scope) => scope !== 'ACTIVITY_EXPORT',
        days: [{ date: client.today(), weightKg: 900 }],
      });
      const { standIn, wearer } = await connectProvider(server, client, 'fitbit');
      standIn.revoke(wearer);
      await client.api.call(syncConnection, { provider: 'fitbit' });
      return client;
    },
    path: '/settings/devices',
    shows: 'Access was revoked or has expired',
  },
  consent: {
    as: 'newClient',
    path: '/settings/devices?setback=noProfile',
    act: (page) => button(page, 'Connect Fitbit').click(),
    shows: 'Agree and continue',
  },
  activity: { as: 'demoClient', path: '/progress/activity', shows: 'a day, on average' },
  workout: {
    as: 'demoClient',
    path: '/train/history',
    act: (page) =>
      button(page, /^Morning run/)
        .first()
        .click(),
    shows: 'Recorded by Garmin',
  },
};
