import { type Post, REPORTS_TO_HIDE } from '@coached/domain/communities/post';
import * as routes from '@coached/domain/communities/post-routes';
import { noAccess, notFound, Refusal } from '@coached/domain/contract/problem';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { sendSignal } from '../sync/announce.ts';
import { requireStanding } from './access.ts';
import { openPost, pageOfPosts } from './feed.ts';

const REPORTS_PER_MEMBER: Limit = { name: 'reports', tries: 60, perSeconds: 600 };

/** Takes turns with all others who change this row, so that each sees what the last one did. */
function holding(
  pool: Database,
  table: 'posts' | 'communities',
  id: string,
  work: (db: Database) => Promise<void>,
): Promise<void> {
  return pool.transaction().execute(async (db) => {
    await db
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal(notFound));
    await work(db);
  });
}

async function ownersPost(db: Database, userId: string, postId: string): Promise<Post> {
  const { post, isOwner } = await openPost(db, userId, postId);
  if (!isOwner) throw new Refusal(noAccess);
  return post;
}

async function tellOwner(db: Database, communityId: string): Promise<void> {
  const { ownerId } = await db
    .selectFrom('communities')
    .select('ownerId')
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
  await sendSignal(db, { userId: ownerId, event: { type: 'report' } });
}

export const moderationHandlers = [
  handle(routes.reportPost, async ({ postId }, { services, actor: { userId } }) => {
    const { post, isAuthor } = await openPost(services.db, userId, postId);
    if (isAuthor) throw new Refusal(noAccess);
    await services.limiter.spend(REPORTS_PER_MEMBER, userId);
    await holding(services.db, 'posts', postId, async (db) => {
      await db
        .insertInto('reports')
        .values({ postId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const open = await db
        .selectFrom('reports')
        .select('userId')
        .where(({ and }) => and({ postId, reviewed: false }))
        .execute();
      if (open.length >= REPORTS_TO_HIDE)
        await db.updateTable('posts').set({ hidden: true }).where('id', '=', postId).execute();
      await tellOwner(db, post.communityId);
    });
    return {};
  }),

  handle(
    routes.listReported,
    async ({ communityId, cursor }, { services: { db }, actor: { userId } }) => {
      await requireStanding(db, userId, communityId, 'owner');
      const reported = sql`community_id = ${communityId} and id in (select post_id from reports where not reviewed)`;
      return pageOfPosts(db, userId, reported, { direction: 'asc', cursor });
    },
  ),

  handle(routes.restorePost, async ({ postId }, { services, actor }) => {
    await ownersPost(services.db, actor.userId, postId);
    await holding(services.db, 'posts', postId, async (db) => {
      await db
        .updateTable('reports')
        .set({ reviewed: true })
        .where('postId', '=', postId)
        .execute();
      await db.updateTable('posts').set({ hidden: false }).where('id', '=', postId).execute();
    });
    return {};
  }),

  handle(routes.setPinned, async ({ postId, pinned }, { services, actor }) => {
    const { communityId, parentId } = await ownersPost(services.db, actor.userId, postId);
    if (parentId) throw new Refusal(noAccess);
    await holding(services.db, 'communities', communityId, async (db) => {
      if (pinned)
        await db
          .updateTable('posts')
          .set({ pinned: false })
          .where(({ and }) => and({ communityId, pinned }))
          .execute();
      await db.updateTable('posts').set({ pinned }).where('id', '=', postId).execute();
    });
    return {};
  }),
];
