import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendMessage } from '@coached/client/chat/messages';
import type { Client } from '@coached/client/client';
import { inOrder } from '@coached/domain/chat/transcript';
import { isThreadEvent } from '@coached/domain/sync/live';
import type { Scope } from '@coached/domain/sync/scope';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { chatting, reading, say } from '../harness/chat.ts';
import { openDevice, until } from '../harness/device.ts';
import { serverForFile } from '../harness/suite.ts';

const server = await serverForFile();

function textsOn(device: Client, scope: Scope) {
  return inOrder(device.rows(scope, 'messages')).map(({ text }) => text);
}

test('messages written offline keep their order, and both sides see one order whatever their clocks say', async () => {
  const { coach, client, scope, threadId } = await chatting(server);
  let drops = 1;
  const losingTheFirst: typeof fetch = (url, request) =>
    drops-- > 0 ? Promise.resolve(new Response(null, { status: 502 })) : fetch(url, request);
  const ahead = await openDevice(server, client, {
    clock: () => addMs(server.clock(), DAY_MS),
    network: { fetch: losingTheFirst },
  });
  const behind = await openDevice(server, coach, { clock: () => addMs(server.clock(), -DAY_MS) });
  for (const device of [ahead, behind]) await device.visit(scope);

  for (const text of ['1', '2', '3']) await sendMessage(ahead, threadId, { text });
  assert.deepEqual(textsOn(ahead, scope), ['1', '2', '3']);
  for (const device of [ahead, ahead]) await device.sync();
  await sendMessage(behind, threadId, { text: '4' });
  for (const device of [behind, ahead]) await device.sync();

  for (const device of [ahead, behind])
    assert.deepEqual(textsOn(device, scope), ['1', '2', '3', '4']);
});

test('the socket brings a message and its read state with no pull', async (context) => {
  const { coach, client, scope } = await chatting(server);
  let isCutOff = false;
  const device = await openDevice(server, client, {
    network: {
      fetch: (url, request) =>
        isCutOff ? Promise.reject(new Error('Cut off')) : fetch(url, request),
    },
  });
  context.after(() => device.stop());
  const heard: string[] = [];
  const connected = Promise.withResolvers<void>();
  device.onLive((event) =>
    isThreadEvent(event) ? heard.push(`${event.channel} ${event.type}`) : connected.resolve(),
  );
  await device.visit(scope);
  device.start();
  await connected.promise;
  await device.sync();
  isCutOff = true;

  const id = await say(coach, scope, 'Hello');
  await until(device, () => textsOn(device, scope).includes('Hello'));
  await client.write(scope, reading(server, client, [id]));
  await until(device, () => device.rows(scope, 'messages')[0].readAt);

  assert.deepEqual(heard, [`${scope} message.new`, `${scope} read`]);
});

test('with no socket, polling still brings a message', async (context) => {
  const { coach, client, scope } = await chatting(server);
  const device = await openDevice(server, client, {
    network: { openSocket: (url) => new WebSocket(url) },
  });
  context.after(() => device.stop());
  await device.visit(scope);
  device.start();
  await until(device, () => device.arrived(scope) === 'everything');

  await say(coach, scope, 'Hello');
  await until(device, () => device.rows(scope, 'messages').length > 0);

  assert.deepEqual(textsOn(device, scope), ['Hello']);
});
