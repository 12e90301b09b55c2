import type { Post } from '@coached/domain/communities/post';
import { type PostPage, POSTS_PER_PAGE } from '@coached/domain/communities/post-routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { message } from '@coached/domain/strings/message';
import { omit } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';
import { personJson } from '../accounts/person.ts';
import type { Database } from '../database/schema.ts';
import { hasBlockedAuthor, postsOpenTo } from './access.ts';

type Condition = RawBuilder<unknown>;
type Found = Post & { position: number; moderate: boolean };

interface Order {
  direction: 'asc' | 'desc';
  limit: number;
}

async function find(
  db: Database,
  userId: string,
  condition: Condition,
  { direction, limit }: Order,
): Promise<Found[]> {
  const { rows } = await sql<Found>`
    select id, position, moderate, community_id, parent_id, ${personJson('shown.author_id')} as author,
      text, image_key, aspect_ratio, shared, created_at, edited, pinned, hidden,
      (select count(*) from likes where post_id = shown.id) as like_count,
      (select count(*) from ${postsOpenTo(userId)} post where parent_id = shown.id and ${inFeedOf(userId)}) as comment_count,
      (select count(*) from reports where post_id = shown.id and moderate and not reviewed) as report_count,
      exists (select from likes where post_id = shown.id and user_id = ${userId}) as liked,
      exists (select from reports where post_id = shown.id and user_id = ${userId}) as reported
    from (
      select * from ${postsOpenTo(userId)} post where ${condition}
      order by position ${sql.raw(direction)} limit ${sql.lit(limit)}
    ) shown
    order by position ${sql.raw(direction)}`.execute(db);
  return rows;
}

function asPost(found: Found): Post {
  return omit(found, ['position', 'moderate']);
}

/** An owner can reach more than this, but reads the same feed as anyone. */
export function inFeedOf(userId: string): Condition {
  return sql`not post.hidden and not ${hasBlockedAuthor(userId)}`;
}

export async function newestPosts(
  db: Database,
  userId: string,
  condition: Condition,
  limit: number,
): Promise<Post[]> {
  return (await find(db, userId, condition, { direction: 'desc', limit })).map(asPost);
}

export async function pageOfPosts(
  db: Database,
  userId: string,
  condition: Condition,
  { direction, cursor }: Pick<Order, 'direction'> & { cursor: string | undefined },
): Promise<PostPage> {
  const beyond = cursor
    ? sql`position ${sql.raw(direction === 'asc' ? '>' : '<')} ${cursor}`
    : sql`true`;
  const found = await find(db, userId, sql`${condition} and ${beyond}`, {
    direction,
    limit: POSTS_PER_PAGE + 1,
  });
  const items = found.slice(0, POSTS_PER_PAGE);
  return {
    items: items.map(asPost),
    next: found.length > items.length ? String(items.at(-1)?.position) : null,
  };
}

/** A post that the user may see. Whether one that they may not see exists is not given away. */
export async function openPost(
  db: Database,
  userId: string,
  postId: string,
): Promise<{ post: Post; isAuthor: boolean; isOwner: boolean }> {
  const [found] = await find(db, userId, sql`id = ${postId}`, { direction: 'desc', limit: 1 });
  if (!found) throw new Refusal({ ...noAccess, message: message('communities.gone') });
  return { post: asPost(found), isAuthor: found.author.id === userId, isOwner: found.moderate };
}
