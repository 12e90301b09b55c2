import assert from 'node:assert/strict';
import { createECDH, generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createApnsSender } from '@coached/server/notifications/apns';
import { createFcmSender } from '@coached/server/notifications/fcm';
import { createWebPushSender, vapidKeys } from '@coached/server/notifications/web-push';
import ece from 'http_ece';
import { generate } from 'selfsigned';
import { MONDAY_NOON } from '../../harness/server.ts';

const notification = {
  title: 'Leg day',
  body: 'Starts at 18:00',
  data: { kind: 'workout', id: 'w1' },
} as const;

test('APNs gets what expo-notifications reads, and a bad token counts only once the set-up has worked', async (t) => {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: 'localhost' }] }],
  });
  const answers = {
    good: [200],
    gone: [410, 'Unregistered'],
    bad: [400, 'BadDeviceToken'],
    topic: [400, 'BadTopic'],
  };
  const seen = [];
  const apple = createSecureServer({ key, cert }, (request, response) => {
    void json(request).then((body) => {
      seen.push({ headers: { ...request.headers }, body });
      const [status, reason] = answers[request.url.replace('/3/device/', '')];
      response.writeHead(status).end(reason && JSON.stringify({ reason }));
    });
  }).listen(0, 'localhost');
  await once(apple, 'listening');
  t.after(() => apple.close());
  const signingKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const token = { key: signingKey, keyId: 'KEY', teamId: 'TEAM' };
  await using sender = createApnsSender(
    { token, address: 'localhost', port: apple.address().port, ca: [cert] },
    'app.coached',
    () => MONDAY_NOON,
  );

  const states = [];
  for (const to of ['bad', 'good', 'bad', 'gone', 'topic']) {
    states.push(
      (await sender.send({ to, ...notification }, { service: 'apns', keys: null, ttlSeconds: 900 }))
        .state,
    );
  }
  assert.deepEqual(states, ['refused', 'sent', 'rejected', 'rejected', 'refused']);
  assert.partialDeepStrictEqual(seen[1], {
    headers: {
      'apns-topic': 'app.coached',
      'apns-push-type': 'alert',
      'apns-expiration': '1803903300',
    },
    body: {
      aps: { alert: { title: 'Leg day', body: 'Starts at 18:00' } },
      body: { kind: 'workout', id: 'w1' },
    },
  });
  assert.equal(new Set(seen.map(({ headers }) => headers.authorization)).size, 1);
});

test('FCM gets only strings as data, and a bad payload does not cost the token', async () => {
  let sent: Request;
  async function stateAfter(status: number, error?: object) {
    const auth = { getProjectId: async () => 'p1', getAccessToken: async () => 'access' };
    const sender = createFcmSender(auth, async (url, request) => {
      sent = new Request(url, request);
      return Response.json({ error }, { status });
    });
    return (
      await sender.send(
        { to: 'f1', ...notification },
        { service: 'fcm', keys: null, ttlSeconds: 900 },
      )
    ).state;
  }
  assert.equal(await stateAfter(200), 'sent');
  assert.deepEqual(
    [sent.url, sent.headers.get('authorization')],
    ['https://fcm.googleapis.com/v1/projects/p1/messages:send', 'Bearer access'],
  );
  assert.deepEqual((await sent.json()).message, {
    token: 'f1',
    android: { priority: 'high', ttl: '900s' },
    data: {
      title: 'Leg day',
      message: 'Starts at 18:00',
      channelId: 'default',
      body: '{"kind":"workout","id":"w1"}',
    },
  });
  const details = [{ errorCode: 'INVALID_ARGUMENT' }];
  assert.equal(await stateAfter(404, { details: [{ errorCode: 'UNREGISTERED' }] }), 'rejected');
  assert.equal(
    await stateAfter(400, {
      details,
      message: 'The registration token is not a valid FCM registration token',
    }),
    'rejected',
  );
  assert.equal(
    await stateAfter(400, { details, message: 'Invalid data payload key: from' }),
    'refused',
  );
  assert.equal(await stateAfter(503), 'busy');
});

test('a Web Push can be read by its browser, and a subscription that is gone is rejected', async () => {
  const browser = createECDH('prime256v1');
  const keys = {
    p256dh: browser.generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  };
  const settings = { secret: 'a'.repeat(32), publicUrl: 'https://fit.example.test' };
  let sent: Request;
  async function stateAfter(status: number) {
    const sender = createWebPushSender(settings, async (url, request) => {
      sent = new Request(url, request);
      return new Response(null, { status });
    });
    return (
      await sender.send(
        { to: 'https://push.example.test/abc', ...notification },
        { service: 'web', keys, ttlSeconds: 900 },
      )
    ).state;
  }
  assert.equal(await stateAfter(201), 'sent');
  assert.equal(sent.headers.get('ttl'), '900');
  assert.ok(sent.headers.get('authorization').endsWith(`k=${vapidKeys(settings).publicKey}`));
  const plain = ece.decrypt(Buffer.from(await sent.arrayBuffer()), {
    version: 'aes128gcm',
    privateKey: browser,
    authSecret: keys.auth,
  });
  assert.deepEqual(JSON.parse(plain), notification);
  assert.deepEqual(
    [await stateAfter(410), await stateAfter(403), await stateAfter(429)],
    ['rejected', 'refused', 'busy'],
  );
});
