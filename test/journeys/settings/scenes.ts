import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  settings: { as: 'demoClient', path: '/settings', shows: 'Maya Lindqvist' },
  'signing-in': { as: 'newClient', path: '/settings/sign-in', shows: 'Signed-in devices' },
};
