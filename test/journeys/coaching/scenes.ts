import { button } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  invite: {
    as: 'newCoach',
    path: '/invite',
    act: (page) => button(page, 'Create an invite').click(),
    shows: 'Recent invites',
  },
  'join-failing': { as: 'newClient', path: '/join/AAAAAAAA', shows: /This code doesn't work/ },
};
