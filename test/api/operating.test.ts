import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createThrowawayDatabase } from '@coached/dev/databases';
import type { Role } from '@coached/domain/accounts/profile';
import { addRole, requestCode, signInWithCode } from '@coached/domain/accounts/routes';
import { listThreads } from '@coached/domain/chat/routes';
import { VERSION_HEADER } from '@coached/domain/contract/route';
import { startSession } from '@coached/server/accounts/sessions';
import { issueInvite } from '@coached/server/coaching/invites';
import { listAccounts } from '@coached/server/operating/accounts';
import { execaNode } from 'execa';
import { apiOf, newEmail, newPerson } from '../harness/people.ts';
import { admin } from '../harness/process.ts';
import { reservePort } from '../harness/server.ts';
import { refusalOf, serverForFile } from '../harness/suite.ts';

const server = await serverForFile({
  environment: {
    SIGN_UP_EMAILS: '@gym.test',
    COACH_EMAILS: 'Head@gym.test',
    TRUSTED_PROXIES: '192.0.2.1',
    METRICS_TOKEN: 'for-prometheus',
  },
});

async function signUpAs(email: string, role: Role) {
  const api = apiOf(server);
  await api.call(requestCode, { email });
  const code = await server.mailbox.takeCode(email);
  return api.call(signInWithCode, {
    email,
    code,
    signUp: { role, timezone: 'UTC' },
    transport: 'token',
  });
}

test('the operator decides who may sign up and who may coach, and a named invite admits a client', async () => {
  assert.equal((await refusalOf(signUpAs('a@notgym.test', 'client'))).code, 'sign-up-closed');
  assert.equal((await refusalOf(signUpAs('b@gym.test', 'coach'))).code, 'coaching-closed');
  const member = apiOf(server, await signUpAs('c@gym.test', 'client'));
  assert.equal((await refusalOf(member.call(addRole, { role: 'coach' }))).code, 'coaching-closed');

  const head = await signUpAs('head@gym.test', 'coach');
  const { code } = await issueInvite(server.services.db, head.userId, server.clock());
  await server.services.db
    .updateTable('invites')
    .set({ name: 'Guest', email: 'guest@example.test' })
    .where('code', '=', code)
    .execute();
  await signUpAs('guest@example.test', 'client');
});

test("only the trusted proxy's word is taken for a caller's address", async () => {
  const countedAs = async (remoteAddress: string) => {
    await server.services.db.deleteFrom('rateLimits').execute();
    for (const caller of ['198.51.100.1', '198.51.100.2'])
      await server.http.inject({
        url: '/api/invites/ABCDEFGH',
        remoteAddress,
        headers: { 'x-forwarded-for': caller },
      });
    return (await server.services.db.selectFrom('rateLimits').select('key').execute()).length;
  };
  assert.deepEqual([await countedAs('192.0.2.1'), await countedAs('192.0.2.2')], [2, 1]);
});

test('metrics need their token, and an app that is too old is told to update', async () => {
  const tooOld = await server.http.inject({
    url: '/api/health',
    headers: { [VERSION_HEADER]: '0' },
  });
  assert.deepEqual([tooOld.statusCode, tooOld.json().code], [426, 'update-required']);

  assert.equal((await server.http.inject('/api/metrics')).statusCode, 403);
  const { body } = await server.http.inject({
    url: '/api/metrics',
    headers: { authorization: 'Bearer for-prometheus' },
  });
  assert.match(body, /coached_request_seconds_count\{route="GET \/api\/health",status="426"\} 1/);
});

test('a server with bad settings names them all, and does not start', async () => {
  const env = { PUBLIC_URL: 'https://203.0.113.7', SECRET: 'short', FITBIT_CLIENT_ID: 'a' };
  const { exitCode, stderr } = await execaNode(
    new URL('../../server/src/main.ts', import.meta.url),
    { env, extendEnv: false, reject: false },
  );
  assert.equal(exitCode, 1);
  for (const fault of [
    /PUBLIC_URL.*Passkeys need/,
    /SECRET.*at least 32/,
    /DATABASE_URL/,
    /FITBIT_CLIENT_SECRET/,
  ])
    assert.match(stderr, fault);
});

test('a suspended account is signed out, and cannot sign in until that is lifted', async () => {
  const { api, email, userId } = await newPerson(server, 'client');
  await admin(server, ['suspend', email.toUpperCase()]);
  assert.partialDeepStrictEqual(await listAccounts(server.services.db), [
    { email, suspended: true },
  ]);
  assert.equal((await refusalOf(api.call(listThreads, {}))).code, 'signed-out');
  assert.equal((await refusalOf(startSession(server.services, userId))).code, 'suspended');

  await admin(server, ['unsuspend', email]);
  await startSession(server.services, userId);
});

test('a command about an account says so if no server has started on the database', async () => {
  await using empty = await createThrowawayDatabase();
  await assert.rejects(
    admin(server, ['delete', newEmail()], { databaseUrl: empty.url }),
    /No server has started on that database/,
  );
});

test('a test mail arrives, or the operator is told why not', async () => {
  const address = newEmail();
  await admin(server, ['test-mail', address]);
  assert.equal((await server.mailbox.take(address)).subject, 'Coached');

  const smtpUrl = `smtp://127.0.0.1:${await reservePort()}`;
  await assert.rejects(
    admin(server, ['test-mail', address], { smtpUrl }),
    /not sent .*ECONNREFUSED.*Check SMTP_URL/,
  );
});
