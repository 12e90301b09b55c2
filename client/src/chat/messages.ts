import {
  attachmentOf,
  type ChatMessage,
  type MessageContent,
  messageText,
  newMessage,
} from '@coached/domain/chat/message';
import type { Topic } from '@coached/domain/chat/topic';
import { validate } from '@coached/domain/contract/validate';
import { aspectRatioOf } from '@coached/domain/media/limits';
import { accountScope, threadScope } from '@coached/domain/sync/scope';
import { toInstant } from '@coached/domain/time/instant';
import type { Client } from '../client.ts';
import type { Attachment } from '../media/attachment.ts';
import type { Entry } from '../sync/outbox.ts';

export interface Composed {
  text: string;
  attachment?: Attachment;
  topic?: Topic;
}

export async function sendMessage(
  client: Client,
  threadId: string,
  { text, attachment, topic }: Composed,
): Promise<void> {
  const content: MessageContent = {
    text: validate(messageText, text.trim()),
    topic: topic ?? null,
  };
  if (attachment) {
    content[`${attachment.kind}Key`] = await client.uploads.add(attachment.uri, attachment.kind);
    content.aspectRatio = aspectRatioOf(attachment);
  }
  await client.command((command) =>
    command.create(
      threadScope(threadId),
      'messages',
      newMessage(client.userId, client.newId(), content),
    ),
  );
}

/** The write that carries a message, until the feed has brought the message back. */
export function entryFor(client: Client, id: string): Entry | undefined {
  return client
    .outbox()
    .find(({ write: { intent } }) => intent.kind === 'create' && intent.id === id);
}

export async function deleteMessage(
  client: Client,
  threadId: string,
  unwanted: ChatMessage,
): Promise<void> {
  const entry = entryFor(client, unwanted.id);
  if (entry) await client.discard(entry.write.writeId);
  // Unless it was refused, a try whose answer was lost may have got through.
  if (entry?.delivery.state !== 'refused')
    await client.command((command) =>
      command.delete(threadScope(threadId), 'messages', unwanted.id),
    );
  const attachment = attachmentOf(unwanted);
  if (attachment) await client.uploads.discard(attachment.key);
}

/** With no time, it goes as soon as the server has it, whatever this device's clock says. */
export function scheduleMessage(
  client: Client,
  clientIds: string[],
  text: string,
  sendAt = toInstant(0),
): Promise<void> {
  return client.command((command) =>
    command.create(accountScope(client.userId), 'scheduledMessages', {
      id: client.newId(),
      clientIds,
      text: text.trim(),
      sendAt,
    }),
  );
}
