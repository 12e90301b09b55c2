import { button, field } from '../../harness/steps.ts';
import { demoRowId, type Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  invite: { as: 'demoCoach', path: '/invite', shows: 'Recent invites' },
  pending: {
    as: 'newCoach',
    path: '/invite',
    async act(page) {
      await field(page, 'Name (optional)').fill('Robin Client');
      await field(page, 'E-mail (optional)').fill('robin@example.test');
      await button(page, 'Create an invite').click();
    },
    shows: 'Starts when they join',
  },
  'join-failing': { as: 'newClient', path: '/join/AAAAAAAA', shows: /This code doesn't work/ },
  'assign-template': {
    as: 'demoCoach',
    path: async ({ demo }) => `/assign-template/checkIn/${await demoRowId(demo, 'checkIns')}`,
    shows: 'Ben Okafor',
  },
};
