import { defineScreen } from '../navigation/define.ts';
import { OpenScreen } from './open.ts';
import { NotificationSettingsScreen } from './settings-screen.tsx';

export const notificationScreens = {
  NotificationSettings: defineScreen({
    path: 'settings/notifications',
    under: ['Settings'],
    getComponent: () => NotificationSettingsScreen,
  }),
  Open: defineScreen({
    path: 'open/:kind/:id',
    getComponent: () => OpenScreen,
  }),
};
