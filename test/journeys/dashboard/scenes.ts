import { button, goOffline, text } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  full: { as: 'demoCoach', path: '/clients', shows: 'Ben Okafor' },
  empty: { as: 'newCoach', path: '/clients', shows: 'No clients yet' },
  offline: {
    as: 'demoCoach',
    path: '/clients',
    goesOffline: true,
    async act(page) {
      await button(page, /Ben Okafor/).waitFor();
      await goOffline(page);
      await page.reload();
    },
    shows: /This is how things last stood/,
  },
  client: {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}`,
    async act(page) {
      await button(page, 'Previous week').click();
      await text(page, 'Planned').nth(1).scrollIntoViewIfNeeded();
    },
    shows: 'Planned',
  },
  'client-assigned': {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}/assigned`,
    shows: 'Weekly check-in',
  },
  'client-notes': {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}/notes`,
    shows: /^Note of/,
  },
  'client-plan': {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[3].id}/plan`,
    shows: 'Pause',
  },
  'no-access': {
    as: 'newCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}`,
    shows: "You don't have access.",
  },
};
