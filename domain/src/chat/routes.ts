import { namedPerson, ROLES } from '../accounts/profile.ts';
import {
  choice,
  count,
  flag,
  type Infer,
  instant,
  list,
  nothing,
  record,
  requiredText,
  uuid,
} from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { threadScope } from '../sync/scope.ts';
import { chatMessage } from './message.ts';

export const MESSAGES_PER_MINUTE = 200;
export const LISTED_MATCHES = 50;

/** Not a 429, which would hold up all else that the device has to send. */
export const flood = defineProblem(422, 'flood', 'chat.flood');

const thread = record({
  id: uuid,
  /** The caller's part in it. */
  role: choice(ROLES),
  other: namedPerson,
  /** The coach link has ended, so nothing more can be written. */
  ended: flag,
  unread: count,
  firstUnreadAt: instant.nullable(),
  last: chatMessage.nullable(),
});

export type Thread = Infer<typeof thread>;

export const listThreads = defineRoute({
  summary: "List the caller's threads, the one with the newest message first",
  method: 'GET',
  path: '/api/threads',
  input: nothing,
  output: record({ threads: list(thread, Infinity) }),
  access: { role: 'any' },
});

export const searchMessages = defineRoute({
  summary: "Find the newest messages in the caller's threads that hold some text",
  // What is searched for may be a health value, and so stays out of the URL.
  method: 'POST',
  path: '/api/threads/search',
  input: record({ query: requiredText(100) }),
  output: record({
    matches: list(record({ threadId: uuid, message: chatMessage }), LISTED_MATCHES),
  }),
  access: { role: 'any' },
});

export const sayTyping = defineRoute({
  summary: 'Tell the other person in a thread that the caller is typing',
  method: 'POST',
  path: '/api/threads/:threadId/typing',
  input: record({ threadId: uuid }),
  output: nothing,
  access: {
    role: 'any',
    claims: ({ threadId }) => [{ scope: threadScope(threadId), as: ['owner', 'coach'] }],
  },
});
