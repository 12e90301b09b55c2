import { instant, list, record, uuid } from '../contract/fields.ts';
import { claimToBe } from '../contract/route.ts';
import { defineAction } from '../sync/action.ts';
import { type Change, editRow } from '../sync/change.ts';
import { messageId, senderOf } from './message.ts';

export const readMessages = defineAction({
  summary: "Mark the other person's messages as read",
  input: record({ readerId: uuid, ids: list(messageId, 200), readAt: instant }),
  by: ['owner', 'coach', 'reader'],
  scopes: ['thread'],
  claims: ({ readerId }) => claimToBe(readerId),
  reads: [],
  subject: ({ readerId }) => readerId,
  run: (_, { readerId, ids, readAt }): Change[] =>
    ids.filter((id) => senderOf(id) !== readerId).map((id) => editRow('messages', id, { readAt })),
});
