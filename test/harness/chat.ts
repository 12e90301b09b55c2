import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { type MessageContent, newMessage } from '@coached/domain/chat/message';
import { createRow } from '@coached/domain/sync/change';
import { type Scope, threadScope } from '@coached/domain/sync/scope';
import type { Intent } from '@coached/domain/sync/write';
import { profileOf } from '@coached/server/accounts/users';
import { coachAndClient, type Host, type TestPerson } from './people.ts';

export async function threadOf({ services }: Host, client: { userId: string }) {
  const { threadId } = await profileOf(services.db, client.userId);
  assert.ok(threadId);
  return { threadId, scope: threadScope(threadId) };
}

/** A coach and a client, and their thread. */
export async function chatting(server: Host) {
  const people = await coachAndClient(server);
  return { ...people, ...(await threadOf(server, people.client)) };
}

export async function say(sender: TestPerson, scope: Scope, content: string | MessageContent) {
  const row = newMessage(
    sender.userId,
    randomUUID(),
    typeof content === 'string' ? { text: content } : content,
  );
  await sender.write(scope, createRow('messages', row));
  return row.id;
}

export function reading(server: Host, reader: { userId: string }, ids: string[]): Intent {
  return {
    kind: 'action',
    action: 'readMessages',
    input: { readerId: reader.userId, ids, readAt: server.services.clock() },
  };
}
