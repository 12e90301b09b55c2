import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  acceptInvite,
  createInvite,
  endCoachLink,
  getCoach,
  previewInvite,
} from '@coached/domain/coaching/routes';
import { DAY_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { profileOf } from '@coached/server/accounts/users';
import { openDevice } from '../../harness/device.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { enroll, saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();

async function newInvite() {
  const coach = await newPerson(server, 'coach');
  return { coach, ...(await coach.api.call(createInvite, {})) };
}

test('an invite has no look-alikes, and ignores case and spaces', async () => {
  const { coach, code } = await newInvite();
  assert.match(code, /^[^0O1IL]{8}$/);
  const client = await newPerson(server, 'client');
  await client.api.call(acceptInvite, {
    code: ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
  });
  assert.equal((await client.api.call(getCoach, {})).coach?.id, coach.userId);
});

test('of five clients who use one invite at once, one gets it', async () => {
  const { code } = await newInvite();
  const clients = await Promise.all(Array.from({ length: 5 }, () => newPerson(server, 'client')));
  const outcomes = await Promise.all(
    clients.map(({ api }) =>
      api.call(acceptInvite, { code }).then(
        () => 'linked',
        (error) => String(error.problem.code),
      ),
    ),
  );
  assert.deepEqual(outcomes.toSorted(), [
    'bad-invite',
    'bad-invite',
    'bad-invite',
    'bad-invite',
    'linked',
  ]);
});

test('an invite lasts seven days', async () => {
  const { coach, code } = await newInvite();
  server.clock.advance(7 * DAY_MS - 5 * MINUTE_MS);
  assert.deepEqual(await coach.api.call(previewInvite, { code }), { coachName: 'Casey Coach' });
  server.clock.advance(5 * MINUTE_MS);
  assert.equal((await refusalOf(coach.api.call(previewInvite, { code }))).code, 'bad-invite');
});

test('a client has one coach at a time, and a refused invite stays usable', async () => {
  const { client } = await coachAndClient(server);
  const { coach, code } = await newInvite();
  assert.equal((await refusalOf(client.api.call(acceptInvite, { code }))).code, 'has-coach');
  await client.api.call(endCoachLink, { clientId: client.userId });
  await client.api.call(acceptInvite, { code });
  assert.equal((await client.api.call(getCoach, {})).coach?.id, coach.userId);
});

test("a coach becomes a client too by another's invite, and not by their own", async () => {
  const { coach, code } = await newInvite();
  const roles = async () => (await profileOf(server.services.db, coach.userId)).roles;
  assert.equal((await refusalOf(coach.api.call(acceptInvite, { code }))).code, 'own-invite');
  assert.deepEqual(await roles(), ['coach']);
  await coach.api.call(acceptInvite, { code: (await newInvite()).code });
  assert.deepEqual(await roles(), ['coach', 'client']);
});

test("when the link ends, the coach's device drops the client, who keeps history and plan", async () => {
  const { coach, client } = await coachAndClient(server);
  await enroll(client);
  await saveLog(client, squatLog(server.clock(), [[60, 5]]));
  const devices = [await openDevice(server, coach), await openDevice(server, client)];
  const holdings = () =>
    Promise.all(
      devices.map(async (device) => {
        await device.sync();
        return [
          device.rows(client.scope, 'workoutLogs').length,
          device.rows(client.scope, 'scheduledWorkouts').length,
        ];
      }),
    );
  const leave = await devices[0].visit(client.scope);
  assert.deepEqual(await holdings(), [
    [1, 24],
    [1, 24],
  ]);

  leave();
  await coach.api.call(endCoachLink, { clientId: client.userId });
  assert.deepEqual(await holdings(), [
    [0, 0],
    [1, 24],
  ]);
});
