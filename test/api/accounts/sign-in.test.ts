import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestCode, signInWithCode, signOut } from '@coached/domain/accounts/routes';
import { getCoach } from '@coached/domain/coaching/routes';
import { DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { passkeyOrigins } from '@coached/server/accounts/relying-party';
import { apiOf, newEmail, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const fingerprint = Array.from({ length: 32 }, () => 'fb').join(':');
const server = await serverForFile({
  environment: { APPLE_APP_IDS: 'A1B2C3D4E5.app.coached', ANDROID_FINGERPRINTS: fingerprint },
});
const api = apiOf(server);
const signUp = { role: 'client', timezone: 'UTC' } as const;

async function mailedCode(email: string) {
  await api.call(requestCode, { email });
  return server.mailbox.takeCode(email.toLowerCase());
}

function enter(email: string, code: string) {
  return api.call(signInWithCode, { email, code, transport: 'token', signUp });
}

test('a mailed code works once, even when it is sent twice at the same instant', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const results = await Promise.allSettled([enter(email, code), enter(email, code)]);
  assert.deepEqual(results.map(({ status }) => status).toSorted(), ['fulfilled', 'rejected']);
});

test('a code recovers the same account, however the address and code are typed', async () => {
  const { email, userId } = await newPerson(server, 'coach');
  const code = await mailedCode(email.toUpperCase());
  const account = await enter(email.toUpperCase(), ` ${code.slice(0, 3)} ${code.slice(3)}`);
  assert.equal(account.userId, userId);
});

test('a code expires after ten minutes', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  server.clock.advance(10 * MINUTE_MS);
  assert.equal((await refusalOf(enter(email, code))).code, 'wrong-code');
});

test('after five wrong guesses, not even a new, right code works for that address', async () => {
  const email = newEmail();
  for (let guess = 0; guess < 5; guess += 1)
    assert.equal((await refusalOf(enter(email, '000000'))).code, 'wrong-code');
  assert.equal((await refusalOf(enter(email, await mailedCode(email)))).status, 429);
});

test('an address is sent at most five codes in a row', async () => {
  const email = newEmail();
  for (let mail = 0; mail < 5; mail += 1) await mailedCode(email);
  assert.equal((await refusalOf(api.call(requestCode, { email }))).status, 429);
});

test('no reply shows whether an address has an account', async () => {
  const replies = async (email: string) => [
    await refusalOf(enter(email, '000000')),
    await api.call(requestCode, { email }),
  ];
  assert.deepEqual(
    await replies((await newPerson(server, 'client')).email),
    await replies(newEmail()),
  );
});

test('signing in to an address with no account asks for a role, and keeps the code good', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  assert.equal(
    (await refusalOf(api.call(signInWithCode, { email, code, transport: 'token' }))).code,
    'no-account',
  );
  assert.equal((await enter(email, code)).email, email);
});

test('codes and tokens are stored only as hashes', async () => {
  const { db } = server.services;
  const email = newEmail();
  const code = await mailedCode(email);
  const { codeHash } = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const { userId, token = '' } = await enter(email, code);
  const { tokenHash } = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  assert.deepEqual([codeHash.length, codeHash.includes(code)], [32, false]);
  assert.deepEqual([tokenHash.length, tokenHash.toString('base64url') === token], [32, false]);
});

test('a browser gets its session in a cookie that scripts cannot read', async () => {
  const email = newEmail();
  const payload = { email, code: await mailedCode(email), transport: 'cookie', signUp };
  const reply = await server.http.inject({ method: 'POST', url: signInWithCode.path, payload });
  assert.partialDeepStrictEqual({ ...reply.cookies[0] }, { httpOnly: true, sameSite: 'Lax' });
  assert.equal(reply.json().token, undefined);
});

test("a request that names another account than its session's is signed out", async () => {
  const [one, other] = [await newPerson(server, 'client'), await newPerson(server, 'client')];
  const mixed = apiOf(server, { userId: other.userId, token: one.token });
  assert.equal((await refusalOf(mixed.call(getCoach, {}))).status, 401);
});

test('signing out ends the session', async () => {
  const person = await newPerson(server, 'client');
  await person.api.call(signOut, {});
  assert.equal((await refusalOf(person.api.call(getCoach, {}))).status, 401);
});

test('a session lasts while it is used, and lapses after 90 days without', async () => {
  const person = await newPerson(server, 'client');
  for (const days of [80, 80]) {
    server.clock.advance(days * DAY_MS);
    await person.api.call(getCoach, {});
  }
  server.clock.advance(90 * DAY_MS);
  assert.equal((await refusalOf(person.api.call(getCoach, {}))).status, 401);
});

test("the association files name the operator's apps, whose passkeys are then accepted", async () => {
  const apple = await server.http.inject('/.well-known/apple-app-site-association');
  const android = await server.http.inject('/.well-known/assetlinks.json');
  assert.deepEqual(apple.json().webcredentials, { apps: ['A1B2C3D4E5.app.coached'] });
  assert.deepEqual(android.json()[0].target.sha256_cert_fingerprints, [fingerprint.toUpperCase()]);
  assert.equal(
    passkeyOrigins(server.services.settings).at(-1),
    `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`,
  );
});
