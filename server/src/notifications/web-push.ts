import { createECDH, createHmac } from 'node:crypto';
import { generateRequestDetails, type VapidKeys } from 'web-push';
import type { Settings } from '../settings.ts';
import { outcomeOf, type PushSender, TIMEOUT_MS } from './sender.ts';

/** They come from the server's secret, so Web Push needs no setting of its own. */
export function vapidKeys({ secret }: Pick<Settings, 'secret'>): VapidKeys {
  const privateKey = createHmac('sha256', secret).update('vapid').digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  return {
    publicKey: curve.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}

export function createWebPushSender(
  settings: Pick<Settings, 'secret' | 'publicUrl'>,
  post: typeof fetch,
): PushSender {
  const vapidDetails = {
    ...vapidKeys(settings),
    subject: `https://${new URL(settings.publicUrl).host}`,
  };
  return {
    async send({ to: endpoint, ...notification }, { keys, ttlSeconds }) {
      if (!keys) return { state: 'rejected' };
      const { method, headers, body } = generateRequestDetails(
        { endpoint, keys },
        JSON.stringify(notification),
        {
          vapidDetails,
          TTL: ttlSeconds,
          urgency: 'high',
        },
      );
      const response = await post(endpoint, {
        method,
        headers,
        body: new Uint8Array(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      return [404, 410].includes(response.status)
        ? { state: 'rejected' }
        : outcomeOf(response.status);
    },
  };
}
