import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  'no-coach': { as: 'newClient', path: '/chat', shows: 'Link a coach with an invite code.' },
};
