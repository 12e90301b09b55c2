import { assignTemplate } from '@coached/domain/coaching/assignment';
import * as routes from '@coached/domain/coaching/routes';
import { pick } from 'es-toolkit';
import { grantRole } from '../accounts/roles.ts';
import { profileOf } from '../accounts/users.ts';
import type { Feature } from '../feature.ts';
import { handle, handlePublic } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { writeAs } from '../sync/writer.ts';
import { readCoachTemplate } from './assigning.ts';
import { holdAssignment } from './held.ts';
import { invitesOf, issueInvite, openInvite } from './invites.ts';
import { endLink, linkByInvite } from './links.ts';
import { pendingHandlers } from './pending-handlers.ts';
import { publishingHandlers } from './publishing.ts';

const INVITES_PER_COACH: Limit = { name: 'invites', tries: 1000, perSeconds: 24 * 3600 };
const GUESSES_PER_NETWORK: Limit = { name: 'invite-guesses', tries: 300, perSeconds: 3600 };

export const coaching: Feature = {
  tables: {
    invites: { holder: { user: ['coachId'] } },
    heldAssignments: { holder: { user: ['coachId'] } },
    coachLinks: { holder: { user: ['coachId', 'clientId'] } },
  },
  async grantsMedia(db, userId, key) {
    const { coachId } = await profileOf(db, userId);
    return coachId !== null && (await profileOf(db, coachId)).pictureKey === key;
  },
  handlers: [
    ...pendingHandlers,
    ...publishingHandlers,

    handle(assignTemplate, async (input, { services, actor }) => {
      const { kind, templateId: sourceId, startDate, clientIds, inviteIds = [] } = input;
      await writeAs(services, actor, async (writer) => {
        const { title, give } = await readCoachTemplate(writer.db, actor.userId, kind, sourceId);
        for (const clientId of clientIds) await give(writer, clientId, startDate);
        await holdAssignment(writer.db, actor.userId, inviteIds, {
          kind,
          sourceId,
          title,
          startDate,
        });
      });
      return {};
    }),

    handle(routes.createInvite, async (invitee, { services, actor }) => {
      await services.limiter.spend(INVITES_PER_COACH, actor.userId);
      return issueInvite(services.db, actor.userId, services.clock(), invitee);
    }),

    handle(routes.listInvites, async (_, { services, actor }) => ({
      invites: await invitesOf(services.db, actor.userId, services.clock()),
    })),

    handlePublic(routes.previewInvite, async ({ code }, { services, request }) => {
      await services.limiter.spend(GUESSES_PER_NETWORK, request.ip);
      const { coachId } = await openInvite(services.db, code, services.clock());
      return { coachName: (await profileOf(services.db, coachId)).displayName };
    }),

    handle(routes.acceptInvite, async ({ code }, { services, request, actor }) => {
      await services.limiter.spend(GUESSES_PER_NETWORK, request.ip);
      await writeAs(services, actor, async (writer) => {
        await grantRole(writer, actor.userId, 'client');
        await linkByInvite(writer, actor.userId, code);
      });
      return {};
    }),

    handle(routes.getCoach, async (_, { services: { db }, actor }) => {
      const { coachId } = await profileOf(db, actor.userId);
      return {
        coach: coachId
          ? pick(await profileOf(db, coachId), ['id', 'displayName', 'pictureKey'])
          : null,
      };
    }),

    handle(routes.endCoachLink, async ({ clientId }, { services, actor }) => {
      await writeAs(services, actor, (writer) => endLink(writer, clientId));
      return {};
    }),
  ],
};
