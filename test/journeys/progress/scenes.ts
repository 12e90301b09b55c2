import { expect } from '@playwright/test';
import { button, field } from '../../harness/steps.ts';
import { demoRowId, type Scene } from '../../screens/scene.ts';
import { compareFirstAndLast } from './steps.ts';

export const scenes: Record<string, Scene> = {
  measurements: { as: 'demoClient', path: '/progress', shows: 'Weight trend' },
  'measurement-refused': {
    as: 'newClient',
    path: '/progress',
    async act(page) {
      await button(page, 'Add').click();
      await field(page, 'Weight (kg)').fill('900');
      await button(page, 'Save').click();
    },
    shows: 'Enter 20 to 400 kg.',
  },
  photos: {
    as: 'demoClient',
    path: '/progress/photos',
    act: (page) => expect(page.locator('img')).toHaveCount(9),
    shows: 'Compare',
  },
  compare: {
    as: 'demoClient',
    path: '/progress/photos',
    async act(page) {
      await expect(page.locator('img')).toHaveCount(9);
      await compareFirstAndLast(page);
      await expect(page.getByRole('group').locator('img')).toHaveCount(2);
    },
    shows: 'Weight change',
  },
  'camera-denied': {
    as: 'newClient',
    path: '/progress/photos',
    async act(page) {
      await page.context().grantPermissions([]);
      await button(page, 'Add photo').click();
      await button(page, 'Open settings').click();
    },
    shows: 'Choose Allow, and come back here.',
  },
  photo: {
    as: 'demoClient',
    path: async ({ demo }) => `/photos/${await demoRowId(demo, 'progressPhotos')}`,
    shows: /^(Front|Side|Back), /,
  },
};
