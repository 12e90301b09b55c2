import type { NewPost } from '@coached/domain/communities/post-routes';
import { addMs, HOUR_MS } from '@coached/domain/time/instant';
import { addMember } from '@coached/server/communities/member-handlers';
import { storePost } from '@coached/server/communities/post-handlers';
import { takeRight } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import type { Demo } from '../demo/step.ts';

export const DEMO_COMMUNITY_ID = '0198c0ac-4ed0-7000-8000-000000000001';

const COMMUNITIES = [
  {
    id: DEMO_COMMUNITY_ID,
    name: "Maya's crew",
    description: 'Wins, questions and a nudge on slow days.',
    goal: 'general',
    audience: 'clients',
  },
  {
    id: newId(),
    name: 'First barbell',
    description: 'For anyone in their first year of lifting.',
    goal: 'strength',
    audience: 'everyone',
  },
  {
    id: newId(),
    name: 'Sunday runners',
    description: 'Easy miles and good company.',
    goal: 'endurance',
    audience: 'everyone',
  },
];

export async function gatherCommunities({
  services: { db, clock },
  coachId,
  members,
}: Demo): Promise<void> {
  const communityId = DEMO_COMMUNITY_ID;
  const memberIds = members.map(({ id }) => id);
  const [ana, ben, chloe, dev] = memberIds;
  const existing = await db
    .selectFrom('communities')
    .select('id')
    .where('ownerId', '=', coachId)
    .executeTakeFirst();
  if (existing || !ana || !ben || !chloe || !dev) return;
  await db
    .insertInto('communities')
    .values(COMMUNITIES.map((each) => ({ ...each, ownerId: coachId })))
    .execute();
  for (const { id } of COMMUNITIES) await addMember(db, id, coachId);
  for (const id of memberIds) await addMember(db, communityId, id);

  async function write(
    authorId: string,
    hoursAgo: number,
    likeCount: number,
    text: string,
    rest: Partial<NewPost> = {},
  ): Promise<string> {
    const id = newId();
    const blank = { parentId: null, imageKey: null, aspectRatio: null, shared: null };
    await storePost(
      db,
      authorId,
      { ...blank, id, communityId, text, ...rest },
      addMs(clock(), -hoursAgo * HOUR_MS),
    );
    for (const userId of takeRight(memberIds, likeCount))
      await db.insertInto('likes').values({ postId: id, userId }).execute();
    return id;
  }

  const welcome = await write(
    coachId,
    400,
    9,
    'Welcome! Tell us what you are working towards. Small wins count here too.',
  );
  await db.updateTable('posts').set({ pinned: true }).where('id', '=', welcome).execute();
  const advert = await write(dev, 70, 0, 'Selling my old treadmill. Best offer by Friday.');
  await db
    .insertInto('reports')
    .values([ben, chloe].map((userId) => ({ postId: advert, userId })))
    .execute();
  await write(
    chloe,
    30,
    6,
    'Twenty minutes without walking. Eight weeks ago I could not run for the bus.',
  );
  const parentId = await write(ana, 6, 8, 'Four months in, and the bar keeps getting heavier!', {
    shared: { badgeId: 'pb_count:25' },
  });
  await write(coachId, 5, 2, 'That is a big jump from where you began. Well earned.', { parentId });
  await write(ben, 4, 0, 'This got me off the sofa. Thank you!', { parentId });
}
