import { type Clock, SECOND_MS } from '@coached/domain/time/instant';
import apn from '@parse/node-apn';
import { outcomeOf, type PushSender, TIMEOUT_MS } from './sender.ts';

/** A wrong bundle id or environment gets these answers too, and must not cost everyone their token. */
const PERHAPS_DEAD = new Set(['BadDeviceToken', 'DeviceTokenNotForTopic']);

export function createApnsSender(
  options: apn.ProviderOptions,
  topic: string,
  clock: Clock,
): Required<PushSender> {
  const provider = new apn.Provider({ requestTimeout: TIMEOUT_MS, ...options });
  let hasWorked = false;
  return {
    async send({ to, title, body, data }, { ttlSeconds }) {
      const notification = new apn.Notification({
        topic,
        pushType: 'alert',
        expiry: Math.floor(Date.parse(clock()) / SECOND_MS) + ttlSeconds,
        alert: { title, body },
        sound: 'default',
        // expo-notifications takes a push's data from this key.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, to)).failed;
      hasWorked ||= !failure;
      if (!failure) return { state: 'sent' };
      const { status = 503, response: { reason = '' } = {} } = failure;
      const isDead = status === 410 || (hasWorked && PERHAPS_DEAD.has(reason));
      return isDead ? { state: 'rejected' } : outcomeOf(status, reason);
    },
    [Symbol.asyncDispose]: () => provider.shutdown(),
  };
}
