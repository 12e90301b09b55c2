import type { Platform } from '@coached/app/src/platform/platform.ts';
import { toast } from '@coached/app/src/ui/toast';
import type { Notification, Subject } from '@coached/domain/notifications/notification';

const POLL_MS = 2000;

/** Stands in for a push service: what the fake sender has for this device shows as a toast. */
export function withStandInPush(platform: Platform): Platform {
  const { notifications, network } = platform;
  if (!notifications) return platform;
  const to = `development-${platform.randomBytes(6).join('')}`;

  async function collect(open: (subject: Subject) => void): Promise<void> {
    const response = await fetch(`${network.serverUrl}/dev/new-pushes?to=${to}`);
    const pushes: Notification[] = await response.json();
    for (const { title, body, data } of pushes) {
      toast(title, {
        description: body,
        duration: 30_000,
        action: { label: 'Open', onClick: () => open(data) },
      });
    }
  }

  return {
    ...platform,
    notifications: {
      ...notifications,
      pushAddress: async () => ({ service: 'fcm', to, keys: null }),
      onOpen(listener) {
        const timer = setInterval(() => void collect(listener).catch(() => {}), POLL_MS);
        const stop = notifications.onOpen(listener);
        return () => {
          clearInterval(timer);
          stop();
        };
      },
    },
  };
}
