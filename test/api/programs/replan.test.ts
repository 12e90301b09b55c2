import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inProgramOrder } from '@coached/domain/programs/program';
import { readRows } from '@coached/server/sync/read';
import { newPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';
import { enroll, OWN_EXERCISE } from '../../harness/training.ts';

const server = await serverForFile();
/** A Tuesday. The plan is Monday, Wednesday and Friday from 1 March, so one workout is missed. */
const from = '2027-03-02';

async function planned() {
  const client = await newPerson(server, 'client');
  const enrollmentId = await enroll(client);
  const workouts = async () =>
    inProgramOrder(await readRows(server.services.db, client.scope, 'scheduledWorkouts'));
  return {
    client,
    enrollmentId,
    ids: (await workouts()).map(({ id }) => id),
    act: (action, input, scope = client.scope) =>
      client.write(scope, { kind: 'action', action, input }),
    dates: async () => (await workouts()).slice(0, 4).map(({ date }) => date?.slice(5)),
  };
}

test('a holiday shifts what is coming and keeps the miss, and taking it twice is taking it once', async () => {
  const { enrollmentId, act, dates } = await planned();
  const holiday = {
    enrollmentId,
    from,
    startDate: '2027-03-11',
    weekdays: [1, 3, 5],
    time: '18:00',
  };
  await act('replanEnrollment', holiday);
  await act('replanEnrollment', holiday);
  assert.deepEqual(await dates(), ['03-01', '03-12', '03-15', '03-17']);
});

test('a coming workout moves, and a missed one does not', async () => {
  const { ids, act, dates } = await planned();
  for (const workoutId of ids.slice(0, 2))
    await act('moveWorkout', { workoutId, from, date: '2027-03-04', time: '07:00' });
  assert.deepEqual(await dates(), ['03-01', '03-04', '03-05', '03-08']);
});

test('abandoning clears what is coming, and keeps what was missed or skipped', async () => {
  const { enrollmentId, ids, act, dates } = await planned();
  await act('skipWorkout', { workoutId: ids[1], skipped: true });
  await act('endEnrollment', { enrollmentId, from, state: 'abandoned' });
  assert.deepEqual(await dates(), ['03-01', '03-03', undefined, undefined]);
});

test("a client's own exercise can neither replace their plan's nor live outside their scope", async () => {
  const { client, act } = await planned();
  assert.equal(
    (await refusalOf(act('saveOwnExercise', { ...OWN_EXERCISE, id: 'back-squat' }))).field,
    'input.id',
  );
  assert.equal(
    (await refusalOf(act('saveOwnExercise', OWN_EXERCISE, client.account))).field,
    'scope',
  );
});
