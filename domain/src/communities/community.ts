import { displayName, GOALS } from '../accounts/profile.ts';
import { choice, count, type Infer, record, requiredText, text, uuid } from '../contract/fields.ts';

export const AUDIENCES = ['everyone', 'clients'] as const;

const details = {
  name: requiredText(60),
  description: text(500),
  goal: choice(GOALS),
  /** Who may find and join it: everyone on the server, or only its owner's current clients. */
  audience: choice(AUDIENCES),
};

export const communityForm = record(details);

export const community = record({
  id: uuid,
  ...details,
  ownerName: displayName,
  memberCount: count,
  standing: choice(['owner', 'member', 'visitor']),
  /** Reported posts and comments. Only the owner is told of any. */
  toReview: count,
});

export type Community = Infer<typeof community>;
