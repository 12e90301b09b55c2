import type { Clock } from '@coached/domain/time/instant';
import { GoogleAuth } from 'google-auth-library';
import type { Settings } from '../settings.ts';
import { createApnsSender } from './apns.ts';
import { createFcmSender, FCM_SCOPE } from './fcm.ts';
import type { PushSender } from './sender.ts';
import { createWebPushSender } from './web-push.ts';

/** Hands each push to its device's service. */
export function createPushSender(settings: Settings, clock: Clock): Required<PushSender> {
  const { apns, fcmKeyFile: keyFile } = settings;
  const open = new AsyncDisposableStack();
  const apple = (production: boolean): PushSender | null =>
    apns && open.use(createApnsSender({ token: apns.token, production }, apns.bundleId, clock));
  const senders = {
    apns: apple(true),
    apnsSandbox: apple(false),
    fcm: keyFile ? createFcmSender(new GoogleAuth({ keyFile, scopes: FCM_SCOPE }), fetch) : null,
    web: createWebPushSender(settings, fetch),
  };
  return {
    send: async (push, envelope) =>
      senders[envelope.service]?.send(push, envelope) ?? { state: 'refused', reason: 'not set up' },
    [Symbol.asyncDispose]: () => open.disposeAsync(),
  };
}
