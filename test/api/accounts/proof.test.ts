import assert from 'node:assert/strict';
import { test } from 'node:test';
import { beginPasskey, requestCode } from '@coached/domain/accounts/routes';
import {
  changeEmail,
  listWaysIn,
  proveWithCode,
  removePasskey,
  removeSession,
} from '@coached/domain/accounts/security-routes';
import { getCoach } from '@coached/domain/coaching/routes';
import { DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { startSession } from '@coached/server/accounts/sessions';
import { apiOf, newEmail, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

test('changing the ways in takes a fresh code once the sign-in is half an hour old', async () => {
  const { api, email, userId } = await newPerson(server, 'client');
  const other = apiOf(server, { userId, token: await startSession(server.services, userId) });
  await server.services.db
    .insertInto('passkeys')
    .values({
      id: 'key',
      userId,
      name: '',
      publicKey: Buffer.alloc(1),
      counter: 0,
      createdAt: server.clock(),
    })
    .execute();
  server.clock.advance(31 * MINUTE_MS);
  const { sessions, isProved } = await api.call(listWaysIn, {});
  assert.equal(isProved, false);
  for (const [route, input] of [
    [beginPasskey, {}],
    [removePasskey, { id: 'key' }],
    [removeSession, { id: sessions[0].id }],
    [changeEmail, { email: newEmail(), code: '123456' }],
  ])
    assert.equal((await refusalOf(api.call(route, input))).code, 'proof-needed');

  await api.call(requestCode, { email });
  await api.call(proveWithCode, { code: await server.mailbox.takeCode(email) });

  await api.call(removePasskey, { id: 'key' });
  assert.match((await server.mailbox.take(email)).subject, /^A passkey was removed/);
  assert.equal((await refusalOf(other.call(beginPasskey, {}))).code, 'proof-needed');
});

test('a session ends after a year, however often it is used', async () => {
  const { api } = await newPerson(server, 'client');
  for (const days of [80, 80, 80, 80, 44]) {
    server.clock.advance(days * DAY_MS);
    await api.call(getCoach, {});
  }
  server.clock.advance(2 * DAY_MS);
  assert.equal((await refusalOf(api.call(getCoach, {}))).code, 'signed-out');
});
