import type { LocalNotification } from '@coached/domain/notifications/notification';
import type { Notifications } from '../platform.ts';

const timers = new Map<string, ReturnType<typeof setTimeout>>();

async function showIfAway({ id, title, body, data }: LocalNotification): Promise<void> {
  if (!document.hidden || Notification.permission !== 'granted') return;
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, { body, data, tag: id, icon: '/icon-192.png' });
}

async function subscribe(applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  return pushManager.subscribe(options).catch(async (error: DOMException) => {
    // This is how a subscription under the server's former key shows.
    if (error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
}

const inBrowser: Notifications = {
  permission: async () => Notification.permission,
  requestPermission: () => Notification.requestPermission(),
  async pushAddress(webPushKey) {
    const { endpoint = '', keys: { p256dh = '', auth = '' } = {} } = (
      await subscribe(webPushKey)
    ).toJSON();
    return { service: 'web', to: endpoint, keys: { p256dh, auth } };
  },
  onOpen(listener) {
    const stop = new AbortController();
    navigator.serviceWorker.addEventListener(
      'message',
      ({ data }) => data.open && listener(data.open),
      { signal: stop.signal },
    );
    return () => stop.abort();
  },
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
