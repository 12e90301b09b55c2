import { defineScreen } from '../navigation/define.ts';
import { SettingsScreen } from './settings-screen.tsx';

export const settingsScreens = {
  Settings: defineScreen({
    path: 'settings',
    title: 'settings.title',
    under: ['Settings'],
    component: SettingsScreen,
  }),
};
