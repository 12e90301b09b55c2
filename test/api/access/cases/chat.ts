import { randomUUID } from 'node:crypto';
import { newMessage } from '@coached/domain/chat/message';
import { listThreads, sayTyping, searchMessages } from '@coached/domain/chat/routes';
import { USUAL_NOTIFICATIONS } from '@coached/domain/notifications/settings';
import { createRow, deleteRow, editRow } from '@coached/domain/sync/change';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { pick } from 'es-toolkit';
import { reading, say, threadOf } from '../../../harness/chat.ts';
import { type AccessCase, SIGNED_IN, writeCase } from '../case.ts';

const THE_TWO = ['owner', 'coach'] as const;
const reply = { id: 'a', text: 'Well done' };

export const cases: AccessCase[] = [
  { route: listThreads, allowed: SIGNED_IN, input: () => ({}) },
  { route: searchMessages, allowed: SIGNED_IN, input: () => ({ query: 'knee' }) },
  {
    route: sayTyping,
    allowed: THE_TWO,
    input: async ({ server, owner }) => pick(await threadOf(server, owner), ['threadId']),
  },
  ...THE_TWO.flatMap((who) => [
    writeCase('create messages', [who], async (cast) => [
      (await threadOf(cast.server, cast.owner)).scope,
      createRow('messages', newMessage(cast[who].userId, randomUUID(), { text: 'Hello' })),
    ]),
    writeCase('delete messages', [who], async (cast) => {
      const { scope } = await threadOf(cast.server, cast.owner);
      return [scope, deleteRow('messages', await say(cast[who], scope, 'Hello'))];
    }),
    writeCase('action readMessages', [who], async (cast) => [
      (await threadOf(cast.server, cast.owner)).scope,
      reading(cast.server, cast[who], []),
    ]),
  ]),
  writeCase('create savedReplies', ['coach'], ({ coach }) => [
    coach.account,
    createRow('savedReplies', reply),
  ]),
  writeCase('edit savedReplies', ['coach'], ({ coach }) => [
    coach.account,
    editRow('savedReplies', 'a', { text: 'Good' }),
  ]),
  writeCase('delete savedReplies', ['coach'], ({ coach }) => [
    coach.account,
    deleteRow('savedReplies', 'a'),
  ]),
  writeCase('create scheduledMessages', ['coach'], ({ server, coach, owner }) => [
    coach.account,
    createRow('scheduledMessages', {
      ...reply,
      clientIds: [owner.userId],
      sendAt: addMs(server.clock(), DAY_MS),
    }),
  ]),
  writeCase('delete scheduledMessages', ['coach'], ({ coach }) => [
    coach.account,
    deleteRow('scheduledMessages', 'a'),
  ]),
  writeCase('create notificationSettings', ['owner'], ({ owner }) => [
    owner.account,
    createRow('notificationSettings', USUAL_NOTIFICATIONS),
  ]),
  writeCase('edit notificationSettings', ['owner'], ({ owner }) => [
    owner.account,
    editRow('notificationSettings', 'only', { showsText: true }),
  ]),
];
