import { defineScreen } from '../navigation/define.ts';
import { ImportScreen } from './import-screen.tsx';
import { ImportsScreen } from './imports-screen.tsx';

export const transferScreens = {
  Imports: defineScreen({
    path: 'settings/import',
    under: ['Settings'],
    getComponent: () => ImportsScreen,
  }),
  Import: defineScreen({
    path: 'settings/import/:id',
    under: ['Settings'],
    getComponent: () => ImportScreen,
  }),
};
