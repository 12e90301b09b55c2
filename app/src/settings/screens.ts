import { DeletionScreen } from '../accounts/deletion-screen.tsx';
import { SecurityScreen } from '../accounts/security/security-screen.tsx';
import { defineScreen } from '../navigation/define.ts';
import { RemindersScreen } from '../reminders/reminders-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';

export const settingsScreens = {
  Settings: defineScreen({
    path: 'settings',
    title: 'settings.title',
    under: ['Settings'],
    getComponent: () => SettingsScreen,
  }),
  Reminders: defineScreen({
    path: 'settings/reminders',
    title: 'reminders.title',
    under: ['Settings'],
    getComponent: () => RemindersScreen,
  }),
  Deletion: defineScreen({
    path: 'settings/delete',
    title: 'accounts.deletion.title',
    under: ['Settings'],
    getComponent: () => DeletionScreen,
  }),
  Security: defineScreen({
    path: 'settings/sign-in',
    title: 'accounts.security.title',
    under: ['Settings'],
    getComponent: () => SecurityScreen,
  }),
};
