import { randomUUID } from 'node:crypto';
import { communityForm } from '@coached/domain/communities/community';
import { createPost, type NewPost } from '@coached/domain/communities/post-routes';
import { saveCommunity, setMembership } from '@coached/domain/communities/routes';
import type { Infer } from '@coached/domain/contract/fields';
import { type Host, newPerson, type TestPerson } from './people.ts';

export const BARBELL_CLUB = {
  name: 'Barbell club',
  description: '',
  goal: 'strength',
  audience: 'everyone',
} as const;

export async function newCommunity(
  owner: TestPerson,
  members: TestPerson[] = [],
  details: Partial<Infer<typeof communityForm>> = {},
) {
  const communityId = randomUUID();
  await owner.api.call(saveCommunity, { ...BARBELL_CLUB, ...details, communityId });
  for (const member of members) await member.api.call(setMembership, { communityId, joined: true });
  return communityId;
}

export function draftPost(communityId: string, fields: Partial<NewPost> = {}): NewPost {
  return {
    id: randomUUID(),
    communityId,
    parentId: null,
    text: 'Hello',
    imageKey: null,
    aspectRatio: null,
    shared: null,
    ...fields,
  };
}

export async function publish(
  author: TestPerson,
  communityId: string,
  fields: Partial<NewPost> = {},
) {
  const draft = draftPost(communityId, fields);
  await author.api.call(createPost, draft);
  return draft.id;
}

/** A community open to everyone, with an author and three other members. */
export async function busyCommunity(server: Host) {
  const owner = await newPerson(server, 'coach');
  const members = await Promise.all(
    ['Avery', 'Blake', 'Cameron', 'Drew'].map((displayName) =>
      newPerson(server, 'client', { displayName }),
    ),
  );
  const communityId = await newCommunity(owner, members);
  const [author, ...readers] = members;
  return { owner, author, readers, communityId };
}
