import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { link } from '@coached/dev/accounts/demo';
import { workoutTopic } from '@coached/domain/chat/topic';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { openNeeds } from '@coached/domain/dashboard/needs';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { newKey } from '@coached/domain/media/key';
import { mealKey } from '@coached/domain/nutrition/diary';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { createRow } from '@coached/domain/sync/change';
import { pullChanges } from '@coached/domain/sync/feed';
import { daysFrom } from '@coached/domain/time/day';
import { DAY_MS } from '@coached/domain/time/instant';
import { pick } from 'es-toolkit';
import { chatting, reading, say, threadOf } from '../../harness/chat.ts';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { assignMeals, diaryRows, ownTemplate } from '../../harness/nutrition.ts';
import { newPerson } from '../../harness/people.ts';
import { serverForFile } from '../../harness/suite.ts';
import { saveForm } from '../../harness/templates.ts';
import { enroll, FOUNDATIONS, saveLog, squatLog } from '../../harness/training.ts';

const server = await serverForFile();

async function practice() {
  const people = await chatting(server);
  const row = async () => (await people.coach.api.call(getDashboard, {})).clients[0];
  const kinds = async () =>
    (await row()).needs.map(({ kind }) => kind).filter((kind) => kind !== 'noPlan');
  return { ...people, row, kinds };
}

const pass = (days: number) => server.clock.advance(days * DAY_MS);

test('a missing plan, a run of misses, a fall and an ending plan each call for the coach', async () => {
  const { client, row, kinds } = await practice();
  assert.equal((await row()).needs[0].kind, 'noPlan');
  const enrollmentId = await enroll(client);
  assert.deepEqual((await row()).needs, []);
  const train = (slot: string) =>
    saveLog(
      client,
      squatLog(server.clock(), [[60, 5]], {
        scheduledWorkoutId: `${enrollmentId}:${FOUNDATIONS}-${slot}`,
      }),
    );
  for (const slot of ['w1-d1', 'w1-d3', 'w1-d5', 'w2-d1', 'w2-d3', 'w2-d5']) await train(slot);

  pass(17);
  const [missed] = openNeeds([await row()], []);
  assert.partialDeepStrictEqual(missed.need, { kind: 'missed', count: 2 });
  const dismissed = [{ id: 'first', clientId: missed.client.id, ...missed.need }];
  pass(1);
  assert.deepEqual(openNeeds([await row()], dismissed), []);
  pass(1);
  assert.partialDeepStrictEqual(openNeeds([await row()], dismissed), [{ need: { count: 3 } }]);

  await train('w3-d5');
  assert.partialDeepStrictEqual((await row()).needs, [{ kind: 'falling', from: 100, to: 67 }]);
  pass(27);
  assert.deepEqual(await kinds(), ['missed']);
  pass(1);
  assert.deepEqual(await kinds(), ['missed', 'planEnding']);
});

test('a message, a form video and a check-in wait until the coach has answered them', async () => {
  const { coach, client, scope, row, kinds } = await practice();
  const ids = [await say(client, scope, 'Is this right?')];
  await coach.write(scope, reading(server, coach, ids));
  assert.partialDeepStrictEqual((await row()).needs, [{ kind: 'message', text: 'Is this right?' }]);
  ids.push(await say(client, scope, { videoKey: newKey(client.userId, randomUUID()) }));
  assert.deepEqual(await kinds(), ['formVideo']);
  await say(coach, scope, 'The gym is shut on Friday');
  assert.deepEqual(await kinds(), ['message'], 'the video is still unread');
  await coach.write(scope, reading(server, coach, ids));

  const { answer } = await saveForm(coach);
  await client.write(client.scope, createRow('checkInAnswers', answer));
  assert.deepEqual(await kinds(), ['checkIn']);
  await say(coach, scope, {
    text: 'Good week',
    topic: { kind: 'checkIn', ...pick(answer, ['id', 'title', 'date']), part: null },
  });
  assert.deepEqual(await kinds(), []);
});

test('whoever has waited longest for an answer comes first', async () => {
  const { coach, client, scope } = await practice();
  const other = await newPerson(server, 'client', { displayName: 'Alex Other' });
  await link(server.services, coach.userId, other.userId);
  await say(client, scope, 'First');
  pass(1);
  await say(other, (await threadOf(server, other)).scope, 'Second');
  const { clients } = await coach.api.call(getDashboard, {});
  assert.partialDeepStrictEqual(openNeeds(clients, []).slice(0, 2), [
    { need: { text: 'First' } },
    { need: { text: 'Second' } },
  ]);
});

test('a client who leaves is named for a week, unless they come back', async () => {
  const { coach, client } = await practice();
  const leave = () => client.api.call(endCoachLink, { clientId: client.userId });
  const left = async () =>
    (await coach.api.call(getDashboard, {})).left.map(({ displayName }) => displayName);
  await leave();
  await link(server.services, coach.userId, client.userId);
  assert.deepEqual(await left(), []);
  await leave();
  pass(6);
  assert.deepEqual(await left(), ['Robin Client']);
  pass(1);
  assert.deepEqual(await left(), []);
});

test('a lift stalls on its second short workout, and a best is praised by a comment', async () => {
  const { coach, client, scope, kinds } = await practice();
  async function fallShort(weightKg: number) {
    const log = squatLog(server.clock(), [[weightKg, 4]]);
    log.exercises[0].target = { sets: 3, reps: 5 };
    return saveLog(client, log);
  }
  await fallShort(60);
  assert.deepEqual(await kinds(), []);
  pass(2);
  const { id, title, date } = await fallShort(62.5);
  assert.deepEqual(await kinds(), ['stalled', 'best']);
  await say(coach, scope, { text: 'Strong', topic: workoutTopic({ id, title, date }) });
  assert.deepEqual(await kinds(), ['stalled']);
});

test("a client's line sums up their habits, meals and weight", async () => {
  const { coach, client, row } = await practice();
  assert.partialDeepStrictEqual(await row(), {
    habitsPercent: null,
    foodDays: null,
    weightChangeKg: null,
  });
  const first = client.today();
  await assignMeals(coach, await ownTemplate(server, coach), client);
  const weigh = (weightKg: number) =>
    client.write(
      client.scope,
      createRow('measurements', manualMeasurement(randomUUID(), client.today(), { weightKg })),
    );
  await weigh(80);
  await client.write(
    client.scope,
    createRow('mealTicks', {
      ...diaryRows(mealKey(first, 'lunch')).mealTicks,
      date: first,
      kcal: 1800,
    }),
  );
  pass(4);
  await weigh(79);
  await saveHabit(server, client, sampleHabit(first), daysFrom(first, 3));
  assert.partialDeepStrictEqual(await row(), {
    habitsPercent: 75,
    foodDays: 1,
    energyPercent: 90,
    weightChangeKg: -1,
  });
});

test("a coach's notes and tags never reach the client, whatever their device asks for", async () => {
  const { coach, client, scope } = await practice();
  const id = client.userId;
  await coach.write(
    coach.account,
    createRow('clientNotes', { id, clientId: id, date: client.today(), text: 'Secret' }),
  );
  await coach.write(
    coach.account,
    createRow('clientTags', { id: 'tag', clientId: id, tag: 'Secret' }),
  );
  const scopes = [coach.account, client.account, client.scope, scope].map((each) => ({
    scope: each,
    cursor: null,
  }));
  assert.match(JSON.stringify(await coach.api.call(pullChanges, { scopes })), /Secret/);
  assert.doesNotMatch(JSON.stringify(await client.api.call(pullChanges, { scopes })), /Secret/);
});
