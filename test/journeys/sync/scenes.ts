import { VERSION_HEADER } from '@coached/domain/contract/route';
import { button, untilSynced } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';
import { enrolledClient, quickWorkout } from '../workouts/steps.ts';

export const scenes: Record<string, Scene> = {
  'up-to-date': { as: 'newClient', path: '/sync', shows: 'Up to date' },
  'too-old': {
    as: enrolledClient,
    path: '/',
    async act(page) {
      await untilSynced(page);
      await page.route('**/api/**', (route) =>
        route.continue({ headers: { ...route.request().headers(), [VERSION_HEADER]: '0' } }),
      );
      await quickWorkout(page);
      await button(page, 'Done').click();
      await button(page, 'Sync: Update needed').click();
    },
    shows: 'Pending',
  },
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
