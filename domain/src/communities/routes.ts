import { namedPerson } from '../accounts/profile.ts';
import { flag, type Infer, list, nothing, record, text, uuid } from '../contract/fields.ts';
import { defineRoute } from '../contract/route.ts';
import { community, communityForm } from './community.ts';

export const LISTED_COMMUNITIES = 200;
export const LISTED_MEMBERS = 200;

const inCommunity = record({ communityId: uuid });

export const listCommunities = defineRoute({
  summary:
    'List the communities open to the caller: those joined, then those that share their goal',
  method: 'GET',
  path: '/api/communities',
  input: record({ query: text(100) }),
  output: record({ communities: list(community, LISTED_COMMUNITIES) }),
  access: { role: 'any' },
});

export const getCommunity = defineRoute({
  summary: 'Describe a community that is open to the caller',
  method: 'GET',
  path: '/api/communities/:communityId',
  input: inCommunity,
  output: community,
  access: { role: 'any' },
});

export const saveCommunity = defineRoute({
  summary: "Create a community, or change one of the caller's",
  method: 'PUT',
  path: '/api/communities/:communityId',
  input: inCommunity.concat(communityForm),
  output: nothing,
  access: { role: 'coach' },
});

export const closeCommunity = defineRoute({
  summary: "Delete one of the caller's communities, with all its posts",
  method: 'DELETE',
  path: '/api/communities/:communityId',
  input: inCommunity,
  output: nothing,
  access: { role: 'coach' },
});

export const setMembership = defineRoute({
  summary: 'Join or leave a community that is open to the caller, and is not their own',
  method: 'PUT',
  path: '/api/communities/:communityId/membership',
  input: record({ communityId: uuid, joined: flag }),
  output: nothing,
  access: { role: 'any' },
});

const member = record({ person: namedPerson, banned: flag });
export type CommunityMember = Infer<typeof member>;

export const listMembers = defineRoute({
  summary: "List the other members of one of the caller's communities, and those banned from it",
  method: 'GET',
  path: '/api/communities/:communityId/members',
  input: record({ communityId: uuid, query: text(100) }),
  output: record({ members: list(member, LISTED_MEMBERS) }),
  access: { role: 'coach' },
});

export const removeMember = defineRoute({
  summary: "Put someone out of one of the caller's communities. Unless banned, they may join again",
  method: 'POST',
  path: '/api/communities/:communityId/removals',
  input: record({ communityId: uuid, userId: uuid, banned: flag }),
  output: nothing,
  access: { role: 'coach' },
});

export const listBlocked = defineRoute({
  summary: 'List the people whom the caller has blocked',
  method: 'GET',
  path: '/api/blocks',
  input: nothing,
  output: record({ people: list(namedPerson, Infinity) }),
  access: { role: 'any' },
});

export const setBlocked = defineRoute({
  summary:
    'Block someone who has posted in a community of which the caller is a member, or unblock them',
  method: 'PUT',
  path: '/api/blocks/:userId',
  input: record({ userId: uuid, blocked: flag }),
  output: nothing,
  access: { role: 'any' },
});
