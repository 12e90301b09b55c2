import { goToTab } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  crashed: {
    as: 'newClient',
    path: '/',
    async act(page) {
      await page.route('**/api/communities?*', (route) =>
        route.fulfill({ json: { communities: [null] } }),
      );
      // React logs what it catches.
      await page.evaluate(() => void (console.error = () => {}));
      await goToTab(page, 'Chat', 'Communities');
    },
    shows: 'Go home',
  },
};
