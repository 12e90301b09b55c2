import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  bests: { as: 'demoClient', path: '/progress/bests', shows: 'Estimated max' },
  'bests-empty': { as: 'newClient', path: '/progress/bests', shows: 'No personal bests yet' },
  badges: { as: 'demoClient', path: '/progress/badges', shows: /^Earned/ },
};
