import { type Infer, instant, record, rowId, text, uuid } from '../contract/fields.ts';
import { claimToBe } from '../contract/route.ts';
import { uploadKey } from '../media/key.ts';
import { aspectRatio, type MediaKind } from '../media/limits.ts';
import { message } from '../strings/message.ts';
import { defineEntity } from '../sync/entity.ts';
import { topic } from './topic.ts';

export const MAX_MESSAGE_CHARACTERS = 2000;
export const messageText = text(MAX_MESSAGE_CHARACTERS);

/** An id names its sender, so that who may delete a message, or mark it read, follows from its id. */
function newMessageId(senderId: string, id: string): string {
  return `${senderId}:${id}`;
}

export function senderOf(id: string): string {
  return id.slice(0, id.indexOf(':'));
}

export const messageId = rowId.test('sender', message('form.invalid'), (id) =>
  uuid.isValidSync(senderOf(id)),
);

export const chatMessage = record({
  id: messageId,
  senderId: uuid,
  text: messageText,
  imageKey: uploadKey.nullable(),
  videoKey: uploadKey.nullable(),
  aspectRatio: aspectRatio.nullable(),
  topic: topic.nullable(),
  /** When it reached the server. Null while it is queued. */
  sentAt: instant.nullable(),
  readAt: instant.nullable(),
})
  .test('sender', message('form.invalid'), (row) => !row || senderOf(`${row.id}`) === row.senderId)
  .test(
    'filled',
    message('form.required'),
    (row) => !row || /\S/.test(row.text) || Boolean(row.imageKey ?? row.videoKey),
  );

export type ChatMessage = Infer<typeof chatMessage>;

export const messages = defineEntity({
  schema: chatMessage,
  scopes: ['thread'],
  writes: {
    by: ['owner', 'coach'],
    create: 'append',
    onArrival: (sentAt) => ({ sentAt, readAt: null }),
    edit: [],
    delete: true,
    claims: ({ id }) => claimToBe(senderOf(String(id))),
  },
  shelf: { kind: 'history', field: 'sentAt' },
  media: ['imageKey', 'videoKey'],
});

export type MessageContent = Partial<Omit<ChatMessage, 'id' | 'senderId' | 'sentAt' | 'readAt'>>;

export function newMessage(senderId: string, id: string, content: MessageContent): ChatMessage {
  return {
    id: newMessageId(senderId, id),
    senderId,
    text: '',
    imageKey: null,
    videoKey: null,
    aspectRatio: null,
    topic: null,
    sentAt: null,
    readAt: null,
    ...content,
  };
}

export function attachmentOf({
  imageKey,
  videoKey,
}: Pick<ChatMessage, 'imageKey' | 'videoKey'>): { kind: MediaKind; key: string } | undefined {
  if (imageKey) return { kind: 'image', key: imageKey };
  return videoKey ? { kind: 'video', key: videoKey } : undefined;
}
