import { newPerson } from '../../harness/people.ts';
import type { Scene } from '../../screens/scene.ts';
import { forgetProof } from '../accounts/steps.ts';

export const scenes: Record<string, Scene> = {
  settings: { as: 'demoClient', path: '/settings', shows: 'Maya Lindqvist' },
  'signing-in-proof': {
    async as({ server }) {
      const client = await newPerson(server, 'client');
      await forgetProof(server, client);
      return client;
    },
    path: '/settings/sign-in',
    shows: "Confirm that it's you",
  },
  'signing-in': { as: 'newClient', path: '/settings/sign-in', shows: 'Signed-in devices' },
};
