import { button } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  template: {
    as: 'demoCoach',
    path: '/programs?section=habits',
    act: (page) => button(page, /^Stretch/).click(),
    shows: 'Reminder time',
  },
  list: { as: 'demoClient', path: '/habits', shows: 'Pack a lunch' },
  calendar: {
    as: 'demoClient',
    path: '/habits',
    act: (page) => button(page, /^In bed/).click(),
    shows: 'Longest streak',
  },
  new: {
    as: 'newClient',
    path: '/habits',
    act: (page) => button(page, 'Add habit').click(),
    shows: 'New habit',
  },
  'for-coach': {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}/habits`,
    shows: 'Pack a lunch',
  },
};
