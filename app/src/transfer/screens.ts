import { defineScreen } from '../navigation/define.ts';
import { ImportScreen } from './import-screen.tsx';
import { ImportsScreen } from './imports-screen.tsx';

export const transferScreens = {
  Imports: defineScreen({
    path: 'settings/import',
    title: 'transfer.title',
    under: ['Settings'],
    getComponent: () => ImportsScreen,
  }),
  Import: defineScreen({
    path: 'settings/import/:id',
    title: 'transfer.title',
    under: ['Settings'],
    getComponent: () => ImportScreen,
  }),
};
