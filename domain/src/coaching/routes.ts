import { displayName, namedPerson } from '../accounts/profile.ts';
import {
  email,
  flag,
  type Infer,
  instant,
  list,
  nothing,
  record,
  text,
  uuid,
} from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { claimToBeOrCoach, definePublicRoute, defineRoute } from '../contract/route.ts';
import { clientScope } from '../sync/scope.ts';
import { inviteCode } from './invite.ts';

export const badInvite = defineProblem(422, 'bad-invite', 'coaching.invite.bad');
export const ownInvite = defineProblem(422, 'own-invite', 'coaching.invite.own');
export const hasCoach = defineProblem(409, 'has-coach', 'coaching.link.exists');

export const LISTED_INVITES = 50;

export const invite = record({
  id: uuid,
  code: inviteCode,
  name: displayName.nullable(),
  email: email.nullable(),
  expiresAt: instant,
  used: flag,
});

export type Invite = Infer<typeof invite>;

/** Both may be left empty. */
export const inviteForm = record({
  name: text(60).trim(),
  email: email.notRequired().nonNullable().defined().trim(),
});
export const joinForm = record({ code: inviteCode });

export const createInvite = defineRoute({
  summary: 'Create an invite. With a name or an e-mail address, it is a pending client',
  method: 'POST',
  path: '/api/invites',
  input: record({ name: displayName.optional(), email: email.optional() }),
  output: invite,
  access: { role: 'coach' },
});

export const listInvites = defineRoute({
  summary: "List the coach's newest invites that have not expired",
  method: 'GET',
  path: '/api/invites',
  input: nothing,
  output: record({ invites: list(invite, LISTED_INVITES) }),
  access: { role: 'coach' },
});

export const previewInvite = definePublicRoute({
  summary: 'Name the coach behind an invite code',
  method: 'GET',
  path: '/api/invites/:code',
  input: joinForm,
  output: record({ coachName: displayName }),
});

export const acceptInvite = defineRoute({
  summary: 'Use an invite code, making the caller a client of its coach',
  method: 'POST',
  path: '/api/coach-link',
  input: joinForm,
  output: nothing,
  access: {
    role: 'any',
    claims: (_, userId) => [{ scope: clientScope(userId), as: ['owner'] }],
  },
});

export const getCoach = defineRoute({
  summary: "Name the caller's coach",
  method: 'GET',
  path: '/api/coach-link',
  input: nothing,
  output: record({
    coach: namedPerson.nullable(),
  }),
  access: { role: 'any' },
});

export const endCoachLink = defineRoute({
  summary: "End a client's link to their coach. Either of the two may",
  method: 'DELETE',
  path: '/api/clients/:clientId/coach-link',
  input: record({ clientId: uuid }),
  output: nothing,
  access: {
    role: 'any',
    claims: ({ clientId }) => claimToBeOrCoach(clientId),
  },
});
