import { DeletionScreen } from '../accounts/deletion-screen.tsx';
import { SecurityScreen } from '../accounts/security/security-screen.tsx';
import { defineScreen } from '../navigation/define.ts';
import { RemindersScreen } from '../reminders/reminders-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';

export const settingsScreens = {
  Settings: defineScreen({
    path: 'settings',
    under: ['Settings'],
    getComponent: () => SettingsScreen,
  }),
  Reminders: defineScreen({
    path: 'settings/reminders',
    under: ['Settings'],
    getComponent: () => RemindersScreen,
  }),
  Deletion: defineScreen({
    path: 'settings/delete',
    under: ['Settings'],
    getComponent: () => DeletionScreen,
  }),
  Security: defineScreen({
    path: 'settings/sign-in',
    under: ['Settings'],
    getComponent: () => SecurityScreen,
  }),
};
