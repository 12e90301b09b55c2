import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requestCode, signInWithCode } from '@coached/domain/accounts/routes';
import { addDays } from '@coached/domain/time/day';
import { query } from '@coached/server/database/query';
import { queueSync } from '@coached/server/devices/jobs';
import { range } from 'es-toolkit';
import { apiOf } from '../harness/people.ts';
import { connectProvider, eventually } from '../harness/providers.ts';
import { type Fleet, startFleet } from './fleet.ts';
import { startLoad } from './load.ts';

function failedOnce({ services }: Fleet, name: string) {
  const failed =
    'select from graphile_worker.jobs where task_identifier = $1 and last_error is not null';
  return eventually(async () => assert.notDeepEqual(await query(services.db, failed, [name]), []));
}

test('a sign-in code asked for while the mail server is down goes when it is back', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const { email, userId } = load.lifters[0].person;
  fleet.mail.cut();
  await apiOf(fleet).call(requestCode, { email });
  await failedOnce(fleet, 'mail-code');
  await load.flowing();

  fleet.mail.mend();

  const code = await fleet.mailbox.takeCode(email);
  const account = await apiOf(fleet).call(signInWithCode, { email, code, transport: 'token' });
  assert.equal(account.userId, userId);
  await load.converged();
});

test('a provider that hangs holds up neither writes nor sign-in codes, and its data comes later', async () => {
  await using fleet = await startFleet();
  await using load = await startLoad(fleet);
  const { db } = fleet.services;
  const [{ person, stored }] = load.lifters;
  const { wearer, connection } = await connectProvider(fleet, person, 'withings');
  const today = person.today();
  wearer.days.set(today, { date: today, weightKg: 71.4 });

  fleet.provider.hang();
  // As many readings as the two servers run at once.
  for (const back of range(8))
    await queueSync(db, {
      userId: person.userId,
      provider: 'withings',
      span: { from: addDays(today, -back), through: today },
    });
  const untried = `select from graphile_worker.jobs where task_identifier = 'sync-provider' and locked_at is not null and last_error is null`;
  const allHang = async () => assert.equal((await query(db, untried, [])).length, 8);
  await eventually(allHang);

  await apiOf(fleet).call(requestCode, { email: person.email });
  await Promise.all([fleet.mailbox.takeCode(person.email), load.flowing()]);
  await allHang();
  await eventually(async () => assert.ok((await connection())?.delayed));

  fleet.provider.mend();

  await eventually(async () => {
    assert.deepEqual(
      (await stored('measurements')).map(({ weightKg }) => weightKg),
      [71.4],
    );
    assert.partialDeepStrictEqual(await connection(), { state: 'connected', delayed: false });
  });
  await load.converged();
});
