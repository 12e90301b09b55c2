import { button } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';
import { enrolledClient, quickWorkout } from '../workouts/steps.ts';

export const scenes: Record<string, Scene> = {
  'up-to-date': { as: 'newClient', path: '/sync', shows: 'Up to date' },
  failing: {
    as: enrolledClient,
    path: '/',
    async act(page) {
      await page.context().route('**/workout-logs', (route) => route.fulfill({ status: 502 }));
      await quickWorkout(page);
      await button(page, 'Done').click();
      await button(page, /^Sync:/).click();
    },
    shows: 'Failed',
  },
};
