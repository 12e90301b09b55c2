import { displayName } from '../accounts/profile.ts';
import { email, type Infer, list, nothing, record, rowId, uuid } from '../contract/fields.ts';
import { defineProblem } from '../contract/problem.ts';
import { defineRoute } from '../contract/route.ts';
import { heldAssignment } from './assignment.ts';
import { invite, inviteForm } from './routes.ts';

export const noInviteAddress = defineProblem(422, 'no-address', 'coaching.pending.noAddress');
export const alreadyJoined = defineProblem(409, 'already-joined', 'coaching.pending.alreadyJoined');

const ownInviteCall = {
  input: record({ inviteId: uuid }),
  output: nothing,
  access: { role: 'coach' },
} as const;

const pendingClient = record({
  invite,
  assignments: list(heldAssignment, Infinity),
  /** Set once they have joined. */
  clientId: uuid.nullable(),
});

export type PendingClient = Infer<typeof pendingClient>;

export const getPendingClient = defineRoute({
  ...ownInviteCall,
  summary: "Get one of the coach's invites, with what starts when it is used",
  method: 'GET',
  path: '/api/pending-clients/:inviteId',
  output: pendingClient,
});

export const pendingClientForm = inviteForm.shape({ name: displayName.trim() });

export const correctPendingClient = defineRoute({
  ...ownInviteCall,
  summary: "Set a pending client's name and e-mail address. Replacing an address replaces the code",
  method: 'PUT',
  path: '/api/pending-clients/:inviteId',
  input: record({ inviteId: uuid, name: displayName, email: email.nullable() }),
});

export const mailInvite = defineRoute({
  ...ownInviteCall,
  summary: 'Renew an invite, and mail it to its address',
  method: 'POST',
  path: '/api/pending-clients/:inviteId/mails',
});

export const renewInvite = defineRoute({
  ...ownInviteCall,
  summary: 'Give an unused invite its full time again. Its code stays',
  method: 'POST',
  path: '/api/pending-clients/:inviteId/renewals',
});

export const revokeInvite = defineRoute({
  ...ownInviteCall,
  summary: 'Delete an unused invite, and what was assigned to it',
  method: 'DELETE',
  path: '/api/pending-clients/:inviteId',
});

export const withdrawAssignment = defineRoute({
  ...ownInviteCall,
  summary: 'Take back something that was assigned to a pending client',
  method: 'DELETE',
  path: '/api/pending-clients/:inviteId/assignments/:sourceId',
  input: record({ inviteId: uuid, sourceId: rowId }),
});
