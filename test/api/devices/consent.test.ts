import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNLINKED_ACCOUNT } from '@coached/dev/devices/providers/fitbit';
import { finishConnection } from '@coached/domain/devices/routes';
import { query } from '@coached/server/database/query';
import { queueRevocations } from '@coached/server/devices/revocation';
import { pick } from 'es-toolkit';
import { newPerson } from '../../harness/people.ts';
import { consentAs, eventually } from '../../harness/providers.ts';
import { refusalOf } from '../../harness/suite.ts';
import { connected, db, server, services } from './connected.ts';

test('a state and a ticket each work once, and only for the user who began', async () => {
  const [person, other] = await Promise.all([
    newPerson(server, 'client'),
    newPerson(server, 'client'),
  ]);
  const { callback, back, ticket } = await consentAs(person, 'fitbit');
  assert.match(back.href, /^coached:\/\/settings\/devices\?ticket=/);
  assert.match(
    (await fetch(callback, { redirect: 'manual' })).headers.get('location'),
    /setback=lapsed$/,
  );
  assert.equal(
    (await refusalOf(other.api.call(finishConnection, { ticket }))).code,
    'consent-lapsed',
  );

  const second = pick(await consentAs(person, 'fitbit'), ['ticket']);
  await person.api.call(finishConnection, second);
  assert.equal((await refusalOf(person.api.call(finishConnection, second))).code, 'consent-lapsed');
});

test('sharing nothing, or a Google account with no health profile, connects nothing and says why', async () => {
  const person = await newPerson(server, 'client');
  assert.equal(
    (await consentAs(person, 'garmin', person.email, () => false)).back.search,
    '?setback=denied',
  );
  assert.equal(
    (await consentAs(person, 'fitbit', UNLINKED_ACCOUNT)).back.search,
    '?setback=noProfile',
  );
});

test('revocation outlives the account, and an outage', async () => {
  const { person, wearer } = await connected('withings');
  wearer.trouble = 'outage';
  await db.transaction().execute(async (transaction) => {
    await queueRevocations({ ...services, db: transaction }, person.userId);
    await transaction.deleteFrom('users').where('id', '=', person.userId).execute();
  });
  const failed = `select from graphile_worker.jobs where task_identifier = 'revoke-grant' and last_error = 'busy'`;
  await eventually(async () => assert.equal((await query(db, failed, [])).length, 1));
  wearer.trouble = undefined;
  await eventually(() => assert.equal(wearer.scopes, null));
});
