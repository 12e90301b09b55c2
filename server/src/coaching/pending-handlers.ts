import { INVITE_DAYS, inviteLink } from '@coached/domain/coaching/invite';
import {
  correctPendingClient,
  getPendingClient,
  mailInvite,
  noInviteAddress,
  renewInvite,
  revokeInvite,
  withdrawAssignment,
} from '@coached/domain/coaching/pending';
import { Refusal } from '@coached/domain/contract/problem';
import { accountScope } from '@coached/domain/sync/scope';
import { profileOf } from '../accounts/users.ts';
import { settlePrivateRows } from '../dashboard/private-rows.ts';
import { handle, type Handler } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import type { Services } from '../services.ts';
import { writeScopes } from '../sync/writer.ts';
import { heldFor, releaseAssignment } from './held.ts';
import {
  coachsInvite,
  correctInvite,
  deleteInvite,
  extendInvite,
  unusedInvite,
} from './invites.ts';

const MAILS_PER_COACH: Limit = { name: 'invite-mails', tries: 200, perSeconds: 24 * 3600 };
const MAILS_PER_ADDRESS: Limit = { name: 'invite-mails-to', tries: 5, perSeconds: 24 * 3600 };

async function mail(services: Services, coachId: string, inviteId: string): Promise<void> {
  const { db, t, limiter, settings } = services;
  const { email: to, code } = await unusedInvite(db, coachId, inviteId);
  if (!to) throw new Refusal(noInviteAddress);
  await limiter.spend(MAILS_PER_COACH, coachId);
  await limiter.spend(MAILS_PER_ADDRESS, `${coachId} ${to}`);
  await extendInvite(db, coachId, inviteId, services.clock());
  const { displayName: name } = await profileOf(db, coachId);
  const url = inviteLink(settings.publicUrl, code);
  await services.mailer.send({
    to,
    subject: t('coaching.mail.subject', { name }),
    text: t('coaching.mail.text', { name, url, code, days: INVITE_DAYS }),
  });
}

export const pendingHandlers: Handler[] = [
  handle(getPendingClient, async ({ inviteId }, { services: { db }, actor }) => ({
    ...(await coachsInvite(db, actor.userId, inviteId)),
    assignments: await heldFor(db, inviteId),
  })),

  handle(mailInvite, async ({ inviteId }, { services, actor }) => {
    await mail(services, actor.userId, inviteId);
    return {};
  }),

  handle(renewInvite, async ({ inviteId }, { services, actor }) => {
    await extendInvite(services.db, actor.userId, inviteId, services.clock());
    return {};
  }),

  handle(revokeInvite, async ({ inviteId }, { services, actor }) => {
    const account = accountScope(actor.userId);
    await writeScopes(services, [account], async (writer) => {
      await deleteInvite(writer.db, actor.userId, inviteId);
      await settlePrivateRows(writer, account);
    });
    return {};
  }),

  handle(correctPendingClient, async ({ inviteId, ...invitee }, { services, actor }) => {
    await services.db
      .transaction()
      .execute((db) => correctInvite(db, actor.userId, inviteId, invitee));
    return {};
  }),

  handle(withdrawAssignment, async ({ inviteId, sourceId }, { services: { db }, actor }) => {
    await unusedInvite(db, actor.userId, inviteId);
    await releaseAssignment(db, inviteId, sourceId);
    return {};
  }),
];
