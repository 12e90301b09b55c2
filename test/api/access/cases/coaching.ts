import { randomUUID } from 'node:crypto';
import {
  assignTemplate,
  countTemplateCopies,
  publishTemplate,
} from '@coached/domain/coaching/assignment';
import {
  correctPendingClient,
  getPendingClient,
  mailInvite,
  renewInvite,
  revokeInvite,
  withdrawAssignment,
} from '@coached/domain/coaching/pending';
import * as routes from '@coached/domain/coaching/routes';
import { createRow } from '@coached/domain/sync/change';
import { newEmail } from '../../../harness/people.ts';
import { sampleHabitTemplate } from '../../../harness/templates.ts';
import { FOUNDATIONS } from '../../../harness/training.ts';
import { type AccessCase, type Cast, COACHES, EVERYONE, SIGNED_IN } from '../case.ts';

async function newCode({ anotherCoach }: Cast) {
  const { code } = await anotherCoach.api.call(routes.createInvite, {});
  return { code };
}

async function pendingClient({ coach }: Cast) {
  const { id: inviteId } = await coach.api.call(routes.createInvite, { email: newEmail() });
  return { inviteId };
}

async function habitOfCoach({ coach }: Cast) {
  const template = sampleHabitTemplate();
  await coach.write(coach.account, createRow('habitTemplates', template));
  return { kind: 'habit', templateId: template.id, startDate: coach.today() };
}

export const cases: AccessCase[] = [
  ...[getPendingClient, mailInvite, renewInvite, revokeInvite].map((route) => ({
    route,
    allowed: ['coach'] as const,
    input: pendingClient,
  })),
  {
    route: withdrawAssignment,
    allowed: ['coach'],
    input: async (cast) => ({ ...(await pendingClient(cast)), sourceId: FOUNDATIONS }),
  },
  {
    route: assignTemplate,
    allowed: ['coach'],
    input: async (cast) => ({ ...(await habitOfCoach(cast)), clientIds: [cast.owner.userId] }),
  },
  {
    route: correctPendingClient,
    allowed: ['coach'],
    input: async (cast) => ({ ...(await pendingClient(cast)), name: 'Robin', email: null }),
  },
  ...[countTemplateCopies, publishTemplate].map((route) => ({
    route,
    allowed: COACHES,
    input: () => ({ kind: 'habit', templateId: randomUUID() }),
  })),
  { route: routes.createInvite, allowed: COACHES, input: () => ({}) },
  { route: routes.listInvites, allowed: COACHES, input: () => ({}) },
  { route: routes.previewInvite, allowed: EVERYONE, input: newCode },
  {
    route: routes.acceptInvite,
    allowed: SIGNED_IN,
    async input(cast, caller) {
      await cast.owner.api.call(routes.endCoachLink, { clientId: cast.owner.userId });
      return newCode(caller === 'anotherCoach' ? { ...cast, anotherCoach: cast.coach } : cast);
    },
  },
  { route: routes.getCoach, allowed: SIGNED_IN, input: () => ({}) },
  {
    route: routes.endCoachLink,
    allowed: ['owner', 'coach'],
    input: ({ owner }) => ({ clientId: owner.userId }),
    recasts: true,
  },
];
