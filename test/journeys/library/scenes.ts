import { newPerson } from '../../harness/people.ts';
import { field, goOffline, goToTab, untilSynced } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

function offline(section: string, shows: string): Scene {
  return {
    as: 'newClient',
    path: '/today',
    goesOffline: true,
    async act(page) {
      await untilSynced(page);
      await goOffline(page);
      await goToTab(page, 'Train', section);
    },
    shows,
  };
}

export const scenes: Record<string, Scene> = {
  programs: {
    as: ({ server }) => newPerson(server, 'client', { goal: 'fatLoss', level: 'intermediate' }),
    path: '/train/library',
    shows: 'Dumbbell Circuits',
  },
  'programs-offline': offline('Programs', 'Recommended for you'),
  'follow-along': { as: 'demoCoach', path: '/programs/low-impact-burn', shows: 'Week 1' },
  exercises: { as: 'demoCoach', path: '/programs?section=exercises', shows: 'Ab wheel rollout' },
  'exercises-offline': offline('Exercises', 'Ab wheel rollout'),
  'no-match': {
    as: 'demoClient',
    path: '/train/exercises',
    act: (page) => field(page, 'Search exercises').fill('zzz'),
    shows: 'Clear filters',
  },
};
