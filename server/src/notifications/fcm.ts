import { ANDROID_CHANNEL } from '@coached/domain/notifications/notification';
import type { GoogleAuth } from 'google-auth-library';
import { outcomeOf, type PushSender, TIMEOUT_MS } from './sender.ts';

export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

interface Failure {
  error?: { message?: string; details?: { errorCode?: string }[] };
}

export function createFcmSender(
  auth: Pick<GoogleAuth, 'getProjectId' | 'getAccessToken'>,
  post: typeof fetch,
): PushSender {
  return {
    async send({ to, title, body, data }, { ttlSeconds }) {
      const message = {
        token: to,
        android: { priority: 'high', ttl: `${ttlSeconds}s` },
        // These are the keys that expo-notifications reads.
        data: { title, message: body, channelId: ANDROID_CHANNEL, body: JSON.stringify(data) },
      };
      const response = await post(
        `https://fcm.googleapis.com/v1/projects/${await auth.getProjectId()}/messages:send`,
        {
          method: 'POST',
          headers: {
            authorization: `Bearer ${await auth.getAccessToken()}`,
            'content-type': 'application/json',
          },
          body: JSON.stringify({ message }),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        },
      );
      const { error }: Failure = await response.json();
      const code = error?.details?.find((detail) => detail.errorCode)?.errorCode;
      // A bad payload is an invalid argument too.
      const blamesToken =
        code === 'INVALID_ARGUMENT' && /registration token/i.test(error?.message ?? '');
      return code === 'UNREGISTERED' || blamesToken
        ? { state: 'rejected' }
        : outcomeOf(response.status, code);
    },
  };
}
