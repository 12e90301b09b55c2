import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { ownerOf } from '@coached/domain/media/key';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/schema.ts';

/** True of a row named `community` whose audience takes in this user. It lapses with a coach link. */
function admits(userId: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(
    community.audience = 'everyone' or community.owner_id = ${userId} or exists (
      select from coach_links
      where client_id = ${userId} and coach_id = community.owner_id and ended_at is null offset 0
    )
  )`;
}

/** Who is in each community now, as rows of `community_id`, `owner_id` and `user_id`. */
export const MEMBERS = sql`(
  select community_id, owner_id, user_id
  from memberships join communities community on community.id = community_id
  where not banned and ${admits(sql.ref('memberships.user_id'))}
)`;

/** The communities that a user may find and join. */
export function communitiesOpenTo(userId: string): RawBuilder<unknown> {
  return sql`(
    select * from communities community
    where ${admits(userId)} and not exists (
      select from memberships where community_id = community.id and user_id = ${userId} and banned
    )
  )`;
}

export function hasBlockedAuthor(userId: string): RawBuilder<boolean> {
  return sql`exists (select from blocks where user_id = ${userId} and blocked_id = post.author_id)`;
}

/**
 * The posts and comments that a user may see, each with whether they `moderate` it. An owner can
 * reach all that is in their community, so that no block or report keeps a post from review.
 */
export function postsOpenTo(userId: string): RawBuilder<unknown> {
  const isClear = (post: string): RawBuilder<boolean> => sql`(
    ${sql.ref(`${post}.hidden`)} is not true and not exists (
      select from blocks where (user_id, blocked_id) in (
        (${userId}::uuid, ${sql.ref(`${post}.author_id`)}), (${sql.ref(`${post}.author_id`)}, ${userId}::uuid)
      )
    )
  )`;
  return sql`(
    select posts.*, member.owner_id = member.user_id as moderate
    from posts
    join ${MEMBERS} member using (community_id)
    left join posts parent on parent.id = posts.parent_id
    where member.user_id = ${userId}
      and (member.owner_id = member.user_id or ${isClear('posts')} and ${isClear('parent')})
  )`;
}

export async function requireStanding(
  db: Database,
  userId: string,
  communityId: string,
  least: 'member' | 'owner',
): Promise<void> {
  const {
    rows: [member],
  } = await sql<{ ownerId: string }>`
    select owner_id from ${MEMBERS} member where community_id = ${communityId} and user_id = ${userId}`.execute(
    db,
  );
  if (!member || (least === 'owner' && member.ownerId !== userId)) throw new Refusal(noAccess);
}

/** A post's image, and the pictures of fellow members. */
export async function grantsMedia(db: Database, userId: string, key: string): Promise<boolean> {
  const { rows } = await sql`
    select from ${postsOpenTo(userId)} post where image_key = ${key}
    union all
    select from ${MEMBERS} viewer join ${MEMBERS} pictured using (community_id)
    where viewer.user_id = ${userId} and pictured.user_id = ${ownerOf(key)}
      and exists (select from profiles where picture_key = ${key})
    limit 1`.execute(db);
  return rows.length > 0;
}
