import { choice, type Infer, nothing, record, stringWhere, text } from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';
import { message } from '../strings/message.ts';

const APNS_TOKEN = /^[\da-f]{64,400}$/i;

/** The server posts to a browser's address, so it must be on the host of a known push service. */
const ADDRESS_FORMS = {
  apns: APNS_TOKEN,
  apnsSandbox: APNS_TOKEN,
  fcm: /^[\w:-]{1,1000}$/,
  web: /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\/[!-~]{1,2000}$/,
};

const base64Url = (length: number): ReturnType<typeof text> =>
  stringWhere((key) => new RegExp(`^[\\w-]{${length}}$`).test(key));

const pushAddress = record({
  service: choice(['apns', 'apnsSandbox', 'fcm', 'web']),
  /** A phone's token, or a browser's endpoint. */
  to: text(2100),
  keys: record({ p256dh: base64Url(87), auth: base64Url(22) }).nullable(),
}).test(
  'known',
  message('notifications.unknownService'),
  ({ service, to, keys }) =>
    Object.hasOwn(ADDRESS_FORMS, service) &&
    ADDRESS_FORMS[service].test(to) &&
    (service === 'web') === (keys !== null),
);

export type PushAddress = Infer<typeof pushAddress>;

export const getWebPushKey = defineRoute({
  summary: "Get the server's public VAPID key",
  method: 'GET',
  path: '/api/web-push-key',
  input: nothing,
  output: record({ key: text(100) }),
  access: { role: 'any' },
});

export const setPushAddress = defineRoute({
  summary: 'Say where pushes for this signed-in device go',
  method: 'PUT',
  path: '/api/session/push-address',
  input: pushAddress,
  output: nothing,
  access: { role: 'any' },
});
