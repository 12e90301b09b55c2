import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { link } from '@coached/dev/accounts/demo';
import { commit } from '@coached/dev/demo/step';
import { newMessage } from '@coached/domain/chat/message';
import { listThreads, sayTyping, searchMessages } from '@coached/domain/chat/routes';
import { endCoachLink } from '@coached/domain/coaching/routes';
import { getDashboard } from '@coached/domain/dashboard/routes';
import { setPushAddress } from '@coached/domain/notifications/routes';
import {
  type NotificationSettings,
  USUAL_NOTIFICATIONS,
} from '@coached/domain/notifications/settings';
import { createRow, editRow } from '@coached/domain/sync/change';
import { pullChanges } from '@coached/domain/sync/feed';
import { addMs, HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import { sendScheduled } from '@coached/server/chat/scheduled';
import { tellOfUnread } from '@coached/server/chat/unread';
import { range } from 'es-toolkit';
import { chatting, reading, say, threadOf } from '../../harness/chat.ts';
import { download, plainImage, upload } from '../../harness/media.ts';
import { newPerson, type TestPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

async function inboxOf({ api }: TestPerson) {
  return (await api.call(listThreads, {})).threads;
}

test('only the other person can mark a message read, and unread counts follow', async () => {
  const { coach, client, scope } = await chatting(server);
  const first = await say(client, scope, 'One');
  await say(client, scope, 'Two');
  const unread = async () => [
    (await inboxOf(coach))[0].unread,
    (await coach.api.call(getDashboard, {})).clients[0].unread,
    (await inboxOf(client))[0].unread,
  ];

  await client.write(scope, reading(server, client, [first]));
  assert.deepEqual(await unread(), [2, 2, 0]);
  await coach.write(scope, reading(server, coach, [first]));
  assert.deepEqual(await unread(), [1, 1, 0]);
});

test('an ended thread is read-only for its two people, and closed to the next coach', async () => {
  const { coach, client, scope, threadId } = await chatting(server);
  const imageKey = await upload(server, client, await plainImage().toBuffer());
  const id = await say(client, scope, { text: 'My Knee hurts', imageKey });
  await client.api.call(endCoachLink, { clientId: client.userId });
  const next = await newPerson(server, 'coach');
  await link(server.services, next.userId, client.userId);

  await coach.write(scope, reading(server, coach, [id]));
  assert.partialDeepStrictEqual(await inboxOf(coach), [{ id: threadId, ended: true, unread: 0 }]);
  assert.equal((await coach.api.call(searchMessages, { query: 'knee' })).matches.length, 1);
  for (const refused of [
    () => say(coach, scope, 'Hi'),
    () => say(client, scope, 'Hi'),
    () => coach.api.call(sayTyping, { threadId }),
    () => download(server, next, imageKey),
  ])
    assert.equal((await refusalOf(refused())).code, 'no-access');
  assert.deepEqual((await next.api.call(searchMessages, { query: 'knee' })).matches, []);
  assert.deepEqual((await next.api.call(pullChanges, { scopes: [{ scope, cursor: null }] })).lost, [
    scope,
  ]);
});

test('a message counts characters as a person does, and an empty one or a flood is refused', async () => {
  const { coach, client, scope } = await chatting(server);
  const longest = '🏋🏽‍♀️'.repeat(2000);
  await say(client, scope, longest);
  assert.equal((await inboxOf(coach))[0].last?.text, longest);
  assert.equal((await refusalOf(say(client, scope, `${longest}!`))).message.key, 'form.tooLong');
  assert.equal((await refusalOf(say(client, scope, ' \n'))).message.key, 'form.required');

  await commit(
    server.services,
    scope,
    range(199).map(() =>
      createRow('messages', newMessage(client.userId, randomUUID(), { text: 'Hi' })),
    ),
  );
  assert.equal((await refusalOf(say(client, scope, 'One more'))).code, 'flood');
  await say(coach, scope, 'Steady on');
});

test("one message to many reaches each of the coach's own clients once, and nobody else", async () => {
  const { coach, client } = await chatting(server);
  const [second, outsider] = [await newPerson(server, 'client'), (await chatting(server)).client];
  await link(server.services, coach.userId, second.userId);
  await say(second, (await threadOf(server, second)).scope, 'Are you open?');
  const clientIds = [client.userId, second.userId, outsider.userId];
  await coach.write(
    coach.account,
    createRow('scheduledMessages', {
      id: 'a',
      clientIds,
      text: 'Gym is shut',
      sendAt: addMs(server.clock(), HOUR_MS),
    }),
  );
  const copies = async ({ api }: TestPerson) =>
    (await api.call(searchMessages, { query: 'shut' })).matches.length;
  assert.equal(await copies(coach), 0);

  await Promise.all(
    range(2).map(() => sendScheduled.run({ coachId: coach.userId, id: 'a' }, server.services)),
  );

  assert.deepEqual(await Promise.all([client, second, outsider].map(copies)), [1, 1, 0]);
  const { threads } = await coach.api.call(listThreads, {});
  assert.deepEqual(
    threads.map(({ unread }) => unread),
    [1, 0],
    'whoever is waiting stays on top',
  );
});

test('a message is pushed only if it is still unread, outside quiet hours, and without its words unless asked', async () => {
  const { coach, client, scope, threadId } = await chatting(server);
  await client.api.call(setPushAddress, { service: 'fcm', to: 'phone', keys: null });
  const look = () => tellOfUnread.run({ threadId, senderId: coach.userId }, server.services);
  await client.write(client.account, createRow('notificationSettings', USUAL_NOTIFICATIONS));
  const choose = (fields: Partial<NotificationSettings>) =>
    client.write(client.account, editRow('notificationSettings', 'only', fields));
  // Stored with no effect, so that the job runs only when this test says.
  async function arrive(text: string) {
    const row = newMessage(coach.userId, randomUUID(), { text });
    await commit({ ...server.services, effects: {} }, scope, [createRow('messages', row)]);
    return row.id;
  }

  await client.write(scope, reading(server, client, [await arrive('Seen at once')]));
  await look();
  await arrive('You weigh 71 kg');
  await choose({ hasQuietHours: true, quietFrom: '11:00', quietUntil: '15:00' });
  await look();
  await choose({ hasQuietHours: false });
  await look();
  await server.pushSender.until((pushes) => pushes.length > 0);
  await choose({ showsText: true });
  await look();
  await server.pushSender.until((pushes) => pushes.some(({ body }) => body.includes('71')));

  const push = { to: 'phone', title: 'Casey Coach', data: { kind: 'message', id: threadId } };
  assert.deepEqual(server.pushSender.pushes, [
    { ...push, body: 'Sent you a message' },
    { ...push, body: 'You weigh 71 kg' },
  ]);
});

test('someone with no push device gets one mail after an hour unread, and another only after reading', async () => {
  const { coach, client, scope, threadId } = await chatting(server);
  async function mailsAfter(minutes: number) {
    server.clock.advance(minutes * MINUTE_MS);
    await tellOfUnread.run({ threadId, senderId: coach.userId }, server.services);
    return server.mailbox.mails.filter(({ to }) => to === client.email).length;
  }
  async function arrive() {
    const row = newMessage(coach.userId, randomUUID(), { text: 'Hello' });
    await commit({ ...server.services, effects: {} }, scope, [createRow('messages', row)]);
    return row.id;
  }

  await arrive();
  assert.deepEqual([await mailsAfter(58), await mailsAfter(2)], [0, 1]);
  const second = await arrive();
  assert.equal(await mailsAfter(120), 1);
  await client.write(scope, reading(server, client, [second]));
  await arrive();
  assert.equal(await mailsAfter(60), 2);
});
