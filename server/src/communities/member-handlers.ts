import * as routes from '@coached/domain/communities/routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { sql } from 'kysely';
import { personJson } from '../accounts/person.ts';
import type { Database } from '../database/schema.ts';
import { holdsText } from '../database/text.ts';
import { handle } from '../http/handler.ts';
import { MEMBERS, requireStanding } from './access.ts';
import { openCommunity } from './directory.ts';

export async function addMember(db: Database, communityId: string, userId: string): Promise<void> {
  await db
    .insertInto('memberships')
    .values({ communityId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const memberHandlers = [
  handle(
    routes.setMembership,
    async ({ communityId, joined }, { services: { db }, actor: { userId } }) => {
      const { standing } = await openCommunity(db, userId, communityId);
      if (standing === 'owner') throw new Refusal(noAccess);
      if (joined) await addMember(db, communityId, userId);
      else
        await db
          .deleteFrom('memberships')
          .where(({ and }) => and({ communityId, userId, banned: false }))
          .execute();
      return {};
    },
  ),

  handle(routes.listMembers, async ({ communityId, query }, { services: { db }, actor }) => {
    await requireStanding(db, actor.userId, communityId, 'owner');
    const { rows } = await sql<routes.CommunityMember>`
      select ${personJson('known.user_id')} as person, banned
      from (
        select community_id, user_id, false as banned from ${MEMBERS} member where user_id <> owner_id
        union all
        select community_id, user_id, banned from memberships where banned
      ) known
      join profiles on scope = 'client:' || user_id
      where community_id = ${communityId} and ${holdsText('display_name', query)}
      order by lower(display_name), user_id limit ${routes.LISTED_MEMBERS}`.execute(db);
    return { members: rows };
  }),

  handle(
    routes.removeMember,
    async ({ communityId, userId, banned }, { services: { db }, actor }) => {
      await requireStanding(db, actor.userId, communityId, 'owner');
      if (userId === actor.userId) throw new Refusal(noAccess);
      // Someone who posts and then leaves can be banned too.
      const ban = sql`
      insert into memberships
      select community_id, user_id, true
      from (select community_id, user_id from memberships union select community_id, author_id from posts) known
      where community_id = ${communityId} and user_id = ${userId}
      on conflict (community_id, user_id) do update set banned = true`;
      if (banned) await ban.execute(db);
      else
        await db
          .deleteFrom('memberships')
          .where(({ and }) => and({ communityId, userId }))
          .execute();
      return {};
    },
  ),

  handle(routes.listBlocked, async (_, { services: { db }, actor }) => {
    const blocks = await db
      .selectFrom('blocks')
      .select(personJson('blocks.blocked_id').as('person'))
      .where('userId', '=', actor.userId)
      .execute();
    return { people: blocks.map(({ person }) => person) };
  }),

  handle(
    routes.setBlocked,
    async ({ userId: blockedId, blocked }, { services: { db }, actor: { userId } }) => {
      const block = sql`
      insert into blocks
      select user_id, author_id from posts join ${MEMBERS} member using (community_id)
      where user_id = ${userId} and author_id = ${blockedId} and author_id <> user_id limit 1
      on conflict do nothing`;
      if (blocked) await block.execute(db);
      else
        await db
          .deleteFrom('blocks')
          .where(({ and }) => and({ userId, blockedId }))
          .execute();
      return {};
    },
  ),
];
