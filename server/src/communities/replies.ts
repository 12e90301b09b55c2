import {
  LISTED_REPLIES,
  listReplies,
  markRepliesSeen,
} from '@coached/domain/communities/post-routes';
import type { Notification } from '@coached/domain/notifications/notification';
import { msBetween } from '@coached/domain/time/instant';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { handle } from '../http/handler.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import { pushToUser, whenAwake } from '../notifications/people.ts';
import { sendSignal } from '../sync/announce.ts';
import { inFeedOf, newestPosts } from './feed.ts';

function isUnseenBy(userId: string): RawBuilder<unknown> {
  return sql`id in (select post_id from unseen_replies where user_id = ${userId}) and ${inFeedOf(userId)}`;
}

/** Pushes a comment, if it is still unseen and its reader may still see it. */
export const pushReply: Job<{ userId: string; commentId: string }> = {
  name: 'push-reply',
  async run({ userId, commentId }, { db, clock, t }) {
    const [comment] = await newestPosts(
      db,
      userId,
      sql`id = ${commentId} and ${isUnseenBy(userId)}`,
      1,
    );
    if (!comment?.parentId) return;
    const now = clock();
    const delayMs = msBetween(now, await whenAwake(db, userId, now));
    if (delayMs > 0) {
      await enqueue(
        db,
        pushReply,
        { userId, commentId },
        { delayMs, key: `${userId} ${comment.parentId}` },
      );
      return;
    }
    // A community's name can tell of its members' health, so it stays off the locked screen.
    const notification: Notification = {
      title: t('communities.title'),
      body: t('communities.replied', { name: comment.author.displayName }),
      data: { kind: 'reply', id: comment.parentId },
    };
    await pushToUser(db, userId, notification, now);
  },
};

/** Tells the post's author of a new comment, and all who commented before. */
export async function noteReply(
  db: Database,
  { id, parentId, authorId }: { id: string; parentId: string; authorId: string },
): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    insert into unseen_replies
    select distinct author_id, ${id}::uuid from posts
    where (id = ${parentId} or parent_id = ${parentId}) and author_id <> ${authorId}
    returning user_id`.execute(db);
  for (const { userId } of rows) {
    await sendSignal(db, { userId, event: { type: 'reply' } });
    await enqueue(db, pushReply, { userId, commentId: id });
  }
}

export const replyHandlers = [
  handle(listReplies, async (_, { services: { db }, actor: { userId } }) => ({
    replies: await newestPosts(db, userId, isUnseenBy(userId), LISTED_REPLIES),
  })),

  handle(markRepliesSeen, async ({ postId }, { services: { db }, actor }) => {
    await db
      .deleteFrom('unseenReplies')
      .where('userId', '=', actor.userId)
      .where('postId', 'in', db.selectFrom('posts').select('id').where('parentId', '=', postId))
      .execute();
    return {};
  }),
];
