import { button, choose, goOffline } from '../../harness/steps.ts';
import { STRONG_CSV } from '../../harness/transfer.ts';
import type { Scene } from '../../screens/scene.ts';
import { chooseDocument } from './steps.ts';

const ROSTER =
  'First name,Last name,Email,Phone\nIda,Holm,ida@example.test,\nOtto,Berg,otto@,\nUma,Rao,,\n';

export const scenes: Record<string, Scene> = {
  offline: {
    as: 'newClient',
    path: '/settings/import',
    goesOffline: true,
    async act(page) {
      await page.getByRole('button', { name: 'Choose a file' }).waitFor();
      await goOffline(page);
      await chooseDocument(page, STRONG_CSV);
    },
    shows: /^This needs a connection/,
  },
  preview: {
    as: 'newClient',
    path: '/settings/import',
    async act(page) {
      await chooseDocument(page, STRONG_CSV);
      await choose(page, 'Kilograms');
      await button(page, 'Import').click({ trial: true });
    },
    shows: 'Garage Row',
  },
  roster: {
    as: 'newCoach',
    path: '/settings/import',
    act: (page) => chooseDocument(page, ROSTER, 'clients.csv'),
    shows: 'Ida Holm',
  },
  refused: {
    as: 'newClient',
    path: '/settings/import',
    act: (page) => chooseDocument(page, STRONG_CSV.slice(0, -30)),
    shows: /cut off or damaged at line 7/,
  },
  deletion: { as: 'newCoach', path: '/settings/delete', shows: 'Delete with an e-mailed code' },
};
