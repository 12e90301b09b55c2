import type { ChatMessage } from '@coached/domain/chat/message';
import { LISTED_MATCHES, type Thread } from '@coached/domain/chat/routes';
import { sql } from 'kysely';
import { personJson } from '../accounts/person.ts';
import type { Database } from '../database/schema.ts';
import { holdsText } from '../database/text.ts';
import { tableOf } from '../sync/tables.ts';

/** Each thread twice, once as each of its two people has it. */
export const THREAD_SIDES = sql`(
  select scopes.id as scope, link.id as thread_id, link.ended_at, link.started_at,
    'client' as role, client_id as user_id, coach_id as other_id
  from coach_links link join scopes on scopes.link_id = link.id
  union all
  select scopes.id, link.id, link.ended_at, link.started_at, 'coach', coach_id, client_id
  from coach_links link join scopes on scopes.link_id = link.id
)`;

const MESSAGE = sql.raw(tableOf('messages').json);

/** Newest first. A message to many makes a tie, which must not bury those who are waiting. */
export async function threadsOf(db: Database, userId: string): Promise<Thread[]> {
  const { rows } = await sql<Thread>`
    select thread_id as id, role, ended_at is not null as ended, ${personJson('side.other_id')} as other,
      unread.*, newest.last
    from ${THREAD_SIDES} side
    cross join lateral (
      select count(*) as unread, min(sent_at) as first_unread_at from messages
      where scope = side.scope and sender_id = other_id and read_at is null
    ) unread
    left join lateral (
      select sent_at, ${MESSAGE} as last from messages
      where scope = side.scope order by sent_at desc limit 1
    ) newest on true
    where user_id = ${userId} and (ended_at is null or newest.sent_at is not null)
    order by coalesce(newest.sent_at, started_at) desc, first_unread_at, thread_id`.execute(db);
  return rows;
}

export async function messagesWith(
  db: Database,
  userId: string,
  words: string,
): Promise<{ threadId: string; message: ChatMessage }[]> {
  const { rows } = await sql<{ threadId: string; message: ChatMessage }>`
    select thread_id, ${MESSAGE} as message from (
      select thread_id, messages.* from ${THREAD_SIDES} side join messages using (scope)
      where user_id = ${userId} and ${holdsText('text', words)}
      order by sent_at desc limit ${LISTED_MATCHES}
    ) newest order by sent_at desc`.execute(db);
  return rows;
}

export async function otherPerson(
  db: Database,
  threadId: string,
  userId: string,
): Promise<string | undefined> {
  const link = await db
    .selectFrom('coachLinks')
    .select(['coachId', 'clientId'])
    .where('id', '=', threadId)
    .executeTakeFirst();
  return link?.coachId === userId ? link.clientId : link?.coachId;
}
