import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { coachAndClient } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import { enroll, FOUNDATIONS, saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();

test("adherence follows the client's days, counts a late workout, and ignores extra ones", async () => {
  const { coach, client } = await coachAndClient(server, { timezone: 'America/Los_Angeles' });
  const row = async () => (await coach.api.call(getDashboard, {})).clients[0];
  const enrollmentId = await enroll(client);
  const train = (day?: number) =>
    saveLog(
      client,
      squatLog(server.clock(), [[60, 5]], {
        scheduledWorkoutId: day ? `${enrollmentId}:${FOUNDATIONS}-w1-d${day}` : null,
      }),
    );
  assert.equal((await row()).adherencePercent, null);

  await train(1);
  await train(1);
  await train();
  server.clock.set('2027-03-04T07:00:00Z');
  assert.equal((await row()).adherencePercent, 100, 'it is still Wednesday for the client');
  server.clock.set('2027-03-06T09:00:00Z');
  assert.equal((await row()).adherencePercent, 33);

  await train(3);
  assert.partialDeepStrictEqual(await row(), {
    adherencePercent: 67,
    lastWorkoutDate: '2027-03-06',
    plan: { title: 'Foundations of Strength', weeks: 8 },
  });
  assert.deepEqual((await row()).days.slice(-6), [
    'done',
    'rest',
    'done',
    'rest',
    'missed',
    'rest',
  ]);
});
