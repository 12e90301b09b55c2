import type { Notifications } from '../platform.ts';

/** Safari on an iPhone has them only once the app is on the Home Screen. */
export const notifications: Notifications | undefined =
  'Notification' in window
    ? { requestPermission: async () => (await Notification.requestPermission()) === 'granted' }
    : undefined;
