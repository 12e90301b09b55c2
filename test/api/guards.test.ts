import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { requestCode, signInWithCode, signInWithPasskey } from '@coached/domain/accounts/routes';
import { getCoach } from '@coached/domain/coaching/routes';
import { ACCOUNT_HEADER } from '@coached/domain/contract/route';
import { pullChanges } from '@coached/domain/sync/feed';
import { range } from 'es-toolkit';
import { apiOf, type Host, newPerson } from '../harness/people.ts';
import { startServer } from '../harness/server.ts';
import { openSocket } from '../harness/socket.ts';
import { refusalOf, serverForFile } from '../harness/suite.ts';

const environment = { CALLS_PER_MINUTE: '200', PUBLIC_URL: 'https://fit.example.test' };
const server = await serverForFile({ environment });

test("an account's calls are limited across servers, counted in batches, and its neighbours go on", async () => {
  await using other = await startServer({ beside: server, now: server.clock(), environment });
  const [eager, neighbour] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  const counted = () => server.services.db.selectFrom('rateLimits').select('points').execute();
  const ask = (host: Host) => apiOf(host, eager).call(getCoach, {});

  await ask(server);
  assert.deepEqual(await counted(), []);
  await ask(server);
  assert.deepEqual(await counted(), [{ points: 2 }]);
  await Promise.all(range(198).map((nth) => ask(nth < 98 ? server : other)));

  for (const host of [server, other]) {
    await ask(host);
    for (const _ of range(2)) assert.equal((await refusalOf(ask(host))).code, 'too-many-requests');
  }
  await neighbour.api.call(getCoach, {});
});

test('a body that is nested too deeply, or holds too long a list, is refused whatever its route allows', async () => {
  const codeFor = async (extra: string) => {
    const reply = await server.http.inject({
      method: 'POST',
      url: signInWithPasskey.path,
      headers: { 'content-type': 'application/json' },
      payload: `{"challengeId":"${randomUUID()}","transport":"token","response":{"extra":${extra}}}`,
    });
    return reply.json().code;
  };
  const nested = (depth: number) => '['.repeat(depth - 2) + ']'.repeat(depth - 2);
  for (const extra of [nested(16), JSON.stringify(range(10_000))])
    assert.equal(await codeFor(extra), 'passkey-rejected');
  for (const extra of [nested(17), nested(400_000), JSON.stringify(range(10_001))])
    assert.equal(await codeFor(extra), 'too-large');
});

test("only the server's own pages can sign a browser in or use its cookie, and a new one ends the old", async () => {
  const { email, userId, token, api } = await newPerson(server, 'client');
  const post = (url: string, origin: string, payload: object, cookie: string) =>
    server.http.inject({
      method: 'POST',
      url,
      payload,
      headers: { origin, [ACCOUNT_HEADER]: userId },
      cookies: { '__Host-coached-session': cookie },
    });
  await api.call(requestCode, { email });
  const answer = { email, code: await server.mailbox.takeCode(email), transport: 'cookie' };

  for (const origin of ['https://blog.fit.example.test', 'null']) {
    assert.equal((await post(signInWithCode.path, origin, answer, token)).statusCode, 403);
    assert.equal((await post(pullChanges.path, origin, { scopes: [] }, token)).statusCode, 403);
  }

  const [cookie] = (await post(signInWithCode.path, environment.PUBLIC_URL, answer, token)).cookies;
  assert.partialDeepStrictEqual({ ...cookie }, { name: '__Host-coached-session', secure: true });
  const pullWith = (value: string) =>
    post(pullChanges.path, environment.PUBLIC_URL, { scopes: [] }, value);
  assert.deepEqual(
    [(await pullWith(cookie.value)).statusCode, (await pullWith(token)).statusCode],
    [200, 401],
  );
});

test('answers and refusals alike carry the protective headers, and are never cached', async () => {
  for (const path of ['/api/health', '/api/ways-in', '/api/media/files/a']) {
    const { headers } = await server.http.inject(path);
    assert.partialDeepStrictEqual(
      { ...headers },
      {
        'cache-control': 'no-store',
        'cross-origin-opener-policy': 'same-origin',
        'cross-origin-resource-policy': 'same-origin',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'x-content-type-options': 'nosniff',
      },
    );
    assert.match(headers['permissions-policy'], /geolocation=\(\)/);
    assert.match(headers['x-request-id'], /^[\da-f-]{36}$/);
    assert.equal(headers['access-control-allow-origin'], undefined);
    const policy = headers['content-security-policy'];
    for (const rule of [
      "script-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'self'",
    ])
      assert.ok(policy.split(';').includes(rule), rule);
    assert.doesNotMatch(policy, /https:|\*/);
  }
});

test('a socket is closed for a large frame or a flood of them, and an account has fifty at most', async () => {
  const person = await newPerson(server, 'client');
  const sockets = range(50).map(() => openSocket(server, person));
  await Promise.all(sockets.map((socket) => once(socket, 'message')));
  assert.match((await once(openSocket(server, person), 'error'))[0].message, /429/);

  const [large, flooding, modest] = sockets;
  large.send('a'.repeat(4097));
  for (const _ of range(21)) flooding.ping();
  await Promise.all([once(large, 'close'), once(flooding, 'close')]);
  modest.send('a'.repeat(4096));
  modest.ping();
  await once(modest, 'pong');
});

test('a server drops connections past its limit', async () => {
  await using small = await startServer({ beside: server, environment: { MAX_CONNECTIONS: '1' } });
  const { port } = small.http.server.address();
  const first = connect(port, '127.0.0.1').on('error', () => {});
  await once(small.http.server, 'connection');
  await once(connect(port, '127.0.0.1'), 'close');
  assert.equal(first.readyState, 'open');
});
