import { DEMO_COMMUNITY_ID } from '@coached/dev/communities/demo';
import { button, goOffline, text } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

const feed = `/communities/${DEMO_COMMUNITY_ID}`;

export const scenes: Record<string, Scene> = {
  list: { as: 'demoClient', path: '/chat/communities', shows: 'Discover' },
  offline: {
    as: 'demoClient',
    path: feed,
    goesOffline: true,
    async act(page) {
      await text(page, 'Pinned').waitFor();
      await goOffline(page);
      await page.reload();
      await text(page, 'Pinned').waitFor();
    },
    shows: /This is how things last stood/,
  },
  comments: {
    as: 'demoCoach',
    path: feed,
    act: (page) => button(page, '2 comments').click(),
    shows: /^That is a big jump/,
  },
  writing: {
    as: 'demoClient',
    path: feed,
    act: (page) => button(page, 'Write a post').click(),
    shows: 'Share a result',
  },
  reports: { as: 'demoCoach', path: `${feed}/reports`, shows: 'Keep' },
  members: { as: 'demoCoach', path: `${feed}/members`, shows: 'Ben Okafor' },
  'no-access': { as: 'newClient', path: feed, shows: "You don't have access." },
  'for-coach': { as: 'demoCoach', path: '/communities', shows: /members/ },
};
