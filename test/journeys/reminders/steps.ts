import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

/**
 * Stands in for the browser's push service, and for a user who accepts its prompt. Gives the address
 * that the page will be handed. Call it before the app is opened.
 */
export async function standInForPush(page: Page) {
  const endpoint = `https://fcm.googleapis.com/fcm/send/${randomUUID()}`;
  await page.exposeFunction('acceptPrompt', () =>
    page.context().grantPermissions(['notifications']),
  );
  await page.addInitScript(
    (subscription) => {
      Notification.requestPermission = async () => {
        await window.acceptPrompt();
        while (Notification.permission !== 'granted') await new Promise(requestAnimationFrame);
      };
      PushManager.prototype.subscribe = async () => ({ toJSON: () => subscription });
    },
    { endpoint, keys: { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) } },
  );
  return endpoint;
}
