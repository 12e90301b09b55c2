import type { LocalNotification, Notifications } from '../platform.ts';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

async function showIfAway({ id, title, body, data }: LocalNotification): Promise<void> {
  if (!document.hidden || Notification.permission !== 'granted') return;
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, { body, data, tag: id, icon: '/icon-192.png' });
}

const inBrowser: Notifications = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  async schedule(notification) {
    const { id, at } = notification;
    clearTimeout(timers.get(id));
    timers.set(
      id,
      setTimeout(() => void showIfAway(notification), Date.parse(at) - Date.now()),
    );
  },
  cancel: async (id) => clearTimeout(timers.get(id)),
};

/** Safari on an iPhone has them only once the app is on the Home Screen. */
export const notifications =
  'Notification' in window && 'serviceWorker' in navigator ? inBrowser : undefined;
