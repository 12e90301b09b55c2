import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endCoachLink } from '@coached/domain/coaching/routes';
import {
  getPost,
  listPosts,
  listReplies,
  listReported,
  markRepliesSeen,
  reportPost,
  restorePost,
  setPinned,
} from '@coached/domain/communities/post-routes';
import {
  getCommunity,
  listCommunities,
  removeMember,
  setBlocked,
  setMembership,
} from '@coached/domain/communities/routes';
import { setPushAddress } from '@coached/domain/notifications/routes';
import { range } from 'es-toolkit';
import { busyCommunity, newCommunity, publish } from '../../harness/communities.ts';
import { download, plainImage, upload } from '../../harness/media.ts';
import { coachAndClient, newPerson, type TestPerson } from '../../harness/people.ts';
import { refusalOf, serverForFile } from '../../harness/suite.ts';

const server = await serverForFile();

async function feedOf(reader: TestPerson, communityId: string) {
  return (await reader.api.call(listPosts, { communityId })).items.map(({ text }) => text);
}

async function isDenied(call: Promise<unknown>) {
  assert.equal((await refusalOf(call)).code, 'no-access');
}

test('three reports at the same instant hide a post, its image and its comments', async () => {
  const { owner, author, readers, communityId } = await busyCommunity(server);
  const imageKey = await upload(server, author, await plainImage().toBuffer());
  const postId = await publish(author, communityId, { imageKey });
  const commentId = await publish(readers[0], communityId, { parentId: postId });
  await download(server, readers[0], imageKey);

  await Promise.all(readers.map(({ api }) => api.call(reportPost, { postId })));

  for (const person of [owner, author, readers[0]])
    assert.deepEqual(await feedOf(person, communityId), []);
  await isDenied(download(server, readers[0], imageKey));
  await isDenied(readers[1].api.call(getPost, { postId: commentId }));
  await download(server, owner, imageKey);
  const { items } = await owner.api.call(listReported, { communityId });
  assert.partialDeepStrictEqual(items, [{ id: postId, hidden: true, reportCount: 3 }]);
});

test("one member's three reports hide nothing, and a restored post's reporters cannot hide it again", async () => {
  const { owner, author, readers, communityId } = await busyCommunity(server);
  const postId = await publish(author, communityId);
  await Promise.all(range(3).map(() => readers[0].api.call(reportPost, { postId })));
  assert.deepEqual(await feedOf(author, communityId), ['Hello']);

  for (const { api } of readers) await api.call(reportPost, { postId });
  await owner.api.call(restorePost, { postId });
  for (const { api } of readers) await api.call(reportPost, { postId });

  assert.deepEqual(await feedOf(author, communityId), ['Hello']);
  assert.equal((await owner.api.call(getCommunity, { communityId })).toReview, 0);
});

test('a feed comes in pages that miss and repeat nothing, under its pinned post', async () => {
  const { owner, author, communityId } = await busyCommunity(server);
  const ids = [];
  for (const number of range(25))
    ids.push(await publish(author, communityId, { text: String(number) }));
  await owner.api.call(setPinned, { postId: ids[9], pinned: true });
  await owner.api.call(setPinned, { postId: ids[0], pinned: true });

  const first = await author.api.call(listPosts, { communityId });
  await publish(author, communityId);
  const second = await author.api.call(listPosts, { communityId, cursor: first.next });

  assert.deepEqual(
    [...first.items, ...second.items].map(({ text }) => Number(text)),
    [0, ...range(24, 0, -1)],
  );
  assert.equal(second.next, null);
});

test("a coach's clients-only community closes to someone who is no longer their client", async () => {
  const { coach, client } = await coachAndClient(server);
  const communityId = await newCommunity(coach, [client], {
    audience: 'clients',
    name: 'Équipe privée',
  });
  const found = async () =>
    (await client.api.call(listCommunities, { query: 'éQUIPE' })).communities.length;
  assert.equal(await found(), 1);

  await coach.api.call(endCoachLink, { clientId: client.userId });

  assert.equal(await found(), 0);
  await isDenied(feedOf(client, communityId));
  assert.equal((await coach.api.call(getCommunity, { communityId })).memberCount, 1);
});

test("joined communities come first, and then those with the user's goal", async () => {
  const coach = await newPerson(server, 'coach');
  const runner = await newPerson(server, 'client', { goal: 'endurance' });
  await newCommunity(coach, [], { name: '100% A' });
  await newCommunity(coach, [], { name: '100% B', goal: 'endurance' });
  await newCommunity(coach, [runner], { name: '100% C' });
  const { communities } = await runner.api.call(listCommunities, { query: '%' });
  assert.deepEqual(
    communities.map(({ name }) => name),
    ['100% C', '100% B', '100% A'],
  );
});

test('a removed member may come back, and a banned one may not, even if they left first', async () => {
  const { owner, author, communityId } = await busyCommunity(server);
  const join = (joined = true) => author.api.call(setMembership, { communityId, joined });
  const remove = (banned: boolean) =>
    owner.api.call(removeMember, { communityId, userId: author.userId, banned });
  await publish(author, communityId);
  await remove(false);
  await isDenied(feedOf(author, communityId));
  await join();

  await join(false);
  await remove(true);
  await isDenied(join());
  await remove(false);
  await join();
});

test('a block works both ways, and keeps nothing from the owner', async () => {
  const {
    owner,
    author,
    readers: [reader],
    communityId,
  } = await busyCommunity(server);
  const postId = await publish(author, communityId, { text: 'Author' });
  await publish(reader, communityId, { text: 'Reader' });
  await publish(owner, communityId, { text: 'Owner' });
  for (const { userId } of [reader, owner])
    await author.api.call(setBlocked, { userId, blocked: true });

  assert.deepEqual(await feedOf(author, communityId), ['Author']);
  assert.deepEqual(await feedOf(reader, communityId), ['Owner', 'Reader']);
  assert.deepEqual(await feedOf(owner, communityId), ['Owner', 'Reader', 'Author']);
  await isDenied(publish(reader, communityId, { parentId: postId }));
});

test('a reply is pushed once however often it is sent, and is listed until it is seen', async () => {
  const { author, readers, communityId } = await busyCommunity(server);
  await author.api.call(setPushAddress, { service: 'fcm', to: 'authors-phone', keys: null });
  const parentId = await publish(author, communityId);
  const id = await publish(readers[0], communityId, { parentId });
  await publish(readers[0], communityId, { parentId, id });

  await server.pushSender.until((pushes) => pushes.length > 0);
  assert.partialDeepStrictEqual((await author.api.call(listReplies, {})).replies, [{ id }]);
  assert.equal((await author.api.call(getPost, { postId: parentId })).commentCount, 1);
  await author.api.call(markRepliesSeen, { postId: parentId });
  assert.deepEqual((await author.api.call(listReplies, {})).replies, []);
  assert.deepEqual(server.pushSender.pushes, [
    {
      to: 'authors-phone',
      title: 'Communities',
      body: 'Blake replied',
      data: { kind: 'reply', id: parentId },
    },
  ]);
});

test('a post counts characters as a person does, comes back as typed, and a flood is refused', async () => {
  const { author, communityId } = await busyCommunity(server);
  const typed = ['👨‍👩‍👧‍👦'.repeat(1000), '<b>مرحبا</b> $t(app.name) {{name}}'];
  for (const text of typed) await publish(author, communityId, { text });
  assert.deepEqual(await feedOf(author, communityId), typed.toReversed());

  assert.equal(
    (await refusalOf(publish(author, communityId, { text: 'x'.repeat(1001) }))).message.key,
    'form.tooLong',
  );
  assert.equal((await refusalOf(publish(author, communityId, { text: ' ' }))).code, 'blank-post');
  for (const _ of range(38)) await publish(author, communityId);
  assert.equal((await refusalOf(publish(author, communityId))).status, 429);
});

test("members see each other's name and picture, and nothing else", async () => {
  const {
    author,
    readers: [reader],
    communityId,
  } = await busyCommunity(server);
  await publish(author, communityId);

  const { items } = await reader.api.call(listPosts, { communityId });

  assert.deepEqual(items[0].author, { id: author.userId, displayName: 'Avery', pictureKey: null });
});

test('a banned member cannot rewrite their post by sending it again to another community', async () => {
  const { owner, author, communityId } = await busyCommunity(server);
  const elsewhere = await newCommunity(owner, [author]);
  const id = await publish(author, communityId);
  await owner.api.call(removeMember, { communityId, userId: author.userId, banned: true });

  await isDenied(publish(author, elsewhere, { id, text: 'Still here' }));
  assert.deepEqual(await feedOf(owner, communityId), ['Hello']);
});
