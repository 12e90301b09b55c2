import { isBlank } from '@coached/domain/communities/post';
import * as routes from '@coached/domain/communities/post-routes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import type { Instant } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { requireStanding } from './access.ts';
import { inFeedOf, newestPosts, openPost, pageOfPosts } from './feed.ts';
import { noteReply } from './replies.ts';

const POSTS_PER_MEMBER: Limit = { name: 'posts', tries: 40, perSeconds: 300 };

/** A retry may carry corrected words, so it replaces what its first try stored. */
export async function storePost(
  db: Database,
  authorId: string,
  { id, communityId, parentId, ...content }: routes.NewPost,
  createdAt: Instant,
): Promise<void> {
  const { isNew } = await db
    .insertInto('posts')
    .values({ id, communityId, parentId, authorId, createdAt, ...content })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...content, edited: sql`posts.edited or posts.text <> excluded.text` })
        .where('posts.authorId', '=', authorId)
        .where('posts.communityId', '=', communityId)
        .where('posts.hidden', '=', false),
    )
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .executeTakeFirstOrThrow(() => new Refusal(noAccess));
  if (isNew && parentId) await noteReply(db, { id, parentId, authorId });
}

export const postHandlers = [
  handle(
    routes.listPosts,
    async ({ communityId, cursor }, { services: { db }, actor: { userId } }) => {
      await requireStanding(db, userId, communityId, 'member');
      const inFeed = sql`community_id = ${communityId} and parent_id is null and ${inFeedOf(userId)}`;
      const pinned = cursor ? [] : await newestPosts(db, userId, sql`${inFeed} and pinned`, 1);
      const page = await pageOfPosts(db, userId, sql`${inFeed} and not pinned`, {
        direction: 'desc',
        cursor,
      });
      return { ...page, items: [...pinned, ...page.items] };
    },
  ),

  handle(
    routes.getPost,
    async ({ postId }, { services, actor }) =>
      (await openPost(services.db, actor.userId, postId)).post,
  ),

  handle(
    routes.listComments,
    async ({ postId, cursor }, { services: { db }, actor: { userId } }) => {
      await openPost(db, userId, postId);
      return pageOfPosts(db, userId, sql`parent_id = ${postId} and ${inFeedOf(userId)}`, {
        direction: 'asc',
        cursor,
      });
    },
  ),

  handle(
    routes.createPost,
    async (input, { services: { db, limiter, clock }, actor: { userId } }) => {
      await requireStanding(db, userId, input.communityId, 'member');
      if (input.parentId) {
        const { post: parent } = await openPost(db, userId, input.parentId);
        if (parent.communityId !== input.communityId || parent.parentId)
          throw new Refusal(noAccess);
      }
      if (isBlank(input)) throw new Refusal(routes.blankPost);
      await limiter.spend(POSTS_PER_MEMBER, userId);
      await db
        .transaction()
        .execute((transaction) => storePost(transaction, userId, input, clock()));
      return {};
    },
  ),

  handle(routes.editPost, async ({ postId, text }, { services: { db }, actor }) => {
    const { post, isAuthor } = await openPost(db, actor.userId, postId);
    if (!isAuthor) throw new Refusal(noAccess);
    if (isBlank({ ...post, text })) throw new Refusal(routes.blankPost);
    await db
      .updateTable('posts')
      .set({ text, edited: true })
      .where('id', '=', postId)
      .where('text', '<>', text)
      .execute();
    return {};
  }),

  handle(routes.deletePost, async ({ postId }, { services: { db }, actor }) => {
    const { isAuthor, isOwner } = await openPost(db, actor.userId, postId);
    if (!isAuthor && !isOwner) throw new Refusal(noAccess);
    await db.deleteFrom('posts').where('id', '=', postId).execute();
    return {};
  }),

  handle(routes.setLiked, async ({ postId, liked }, { services: { db }, actor: { userId } }) => {
    await openPost(db, userId, postId);
    if (liked)
      await db
        .insertInto('likes')
        .values({ postId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    else
      await db
        .deleteFrom('likes')
        .where(({ and }) => and({ postId, userId }))
        .execute();
    return {};
  }),
];
