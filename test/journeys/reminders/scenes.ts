import type { Scene } from '../../screens/scene.ts';

export const scenes: Record<string, Scene> = {
  settings: {
    as: 'newClient',
    path: '/settings/reminders',
    act: (page) => page.getByRole('switch', { name: 'Measuring' }).click(),
    shows: 'Days to measure',
  },
};
