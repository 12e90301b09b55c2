import { addDays } from '@coached/domain/time/day';
import { newPerson } from '../../harness/people.ts';
import { enroll, FOUNDATIONS } from '../../harness/training.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  full: { as: 'demoClient', path: '/today', shows: 'Start workout' },
  empty: { as: 'newClient', path: '/today', shows: 'Browse programs' },
  'rest-day': {
    async as({ server }) {
      const client = await newPerson(server, 'client');
      await enroll(client, FOUNDATIONS, addDays(client.today(), 1));
      return client;
    },
    path: '/today',
    shows: 'Rest day',
  },
};
