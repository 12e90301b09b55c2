import { randomUUID } from 'node:crypto';
import * as posts from '@coached/domain/communities/post-routes';
import * as routes from '@coached/domain/communities/routes';
import { BARBELL_CLUB, draftPost, newCommunity, publish } from '../../../harness/communities.ts';
import { type AccessCase, type Cast, COACHES, SIGNED_IN } from '../case.ts';

const MEMBERS = ['owner', 'coach'] as const;

/** The coach's community for their clients, in which the owner has posted. */
function about(fields: (ids: { communityId: string; postId: string; userId: string }) => object) {
  return async ({ coach, owner }: Cast) => {
    const communityId = await newCommunity(coach, [owner], { audience: 'clients' });
    return fields({ communityId, postId: await publish(owner, communityId), userId: owner.userId });
  };
}

const ofCommunity = (rest = {}) => about(({ communityId }) => ({ communityId, ...rest }));
const ofPost = (rest = {}) => about(({ postId }) => ({ postId, ...rest }));

export const cases: AccessCase[] = [
  { route: routes.listCommunities, allowed: SIGNED_IN, input: () => ({ query: '' }) },
  { route: routes.getCommunity, allowed: MEMBERS, input: ofCommunity() },
  {
    route: routes.saveCommunity,
    allowed: COACHES,
    input: () => ({ ...BARBELL_CLUB, communityId: randomUUID() }),
  },
  { route: routes.saveCommunity, allowed: ['coach'], input: ofCommunity(BARBELL_CLUB) },
  { route: routes.closeCommunity, allowed: ['coach'], input: ofCommunity() },
  { route: routes.setMembership, allowed: ['owner'], input: ofCommunity({ joined: true }) },
  { route: routes.listMembers, allowed: ['coach'], input: ofCommunity({ query: '' }) },
  {
    route: routes.removeMember,
    allowed: ['coach'],
    input: about(({ communityId, userId }) => ({ communityId, userId, banned: true })),
  },
  { route: routes.listBlocked, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.setBlocked,
    allowed: SIGNED_IN,
    input: about(({ userId }) => ({ userId, blocked: true })),
  },
  { route: posts.listPosts, allowed: MEMBERS, input: ofCommunity() },
  { route: posts.listReported, allowed: ['coach'], input: ofCommunity() },
  {
    route: posts.createPost,
    allowed: MEMBERS,
    input: about(({ communityId, postId }) => draftPost(communityId, { parentId: postId })),
  },
  { route: posts.getPost, allowed: MEMBERS, input: ofPost() },
  { route: posts.listComments, allowed: MEMBERS, input: ofPost() },
  { route: posts.editPost, allowed: ['owner'], input: ofPost({ text: 'Changed' }) },
  { route: posts.deletePost, allowed: MEMBERS, input: ofPost() },
  { route: posts.setLiked, allowed: MEMBERS, input: ofPost({ liked: true }) },
  { route: posts.setPinned, allowed: ['coach'], input: ofPost({ pinned: true }) },
  { route: posts.reportPost, allowed: ['coach'], input: ofPost() },
  { route: posts.restorePost, allowed: ['coach'], input: ofPost() },
  { route: posts.listReplies, allowed: SIGNED_IN, input: () => ({}) },
  { route: posts.markRepliesSeen, allowed: SIGNED_IN, input: () => ({ postId: randomUUID() }) },
];
