import {
  assignProgram,
  listFollowers,
  publishProgram,
  resumeEnrollment,
  startProgram,
} from '@coached/domain/programs/routes';
import { holdAssignment } from '../coaching/held.ts';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { writeAs } from '../sync/writer.ts';
import { enrollClients, resumePlan } from './enrollments.ts';
import { followersOf, publish } from './publish.ts';

export const programs: Feature = {
  handlers: [
    handle(startProgram, async (input, { services, actor }) => {
      const starting = { ...input, actorId: actor.userId, clientIds: [actor.userId] };
      await writeAs(services, actor, (writer) => enrollClients(writer, starting));
      return {};
    }),

    handle(assignProgram, async ({ inviteIds = [], ...input }, { services, actor }) => {
      const { programId: sourceId, timetable, firstWeek } = input;
      await writeAs(services, actor, async (writer) => {
        const { title } = await enrollClients(writer, { ...input, actorId: actor.userId });
        await holdAssignment(writer.db, actor.userId, inviteIds, {
          kind: 'program',
          sourceId,
          title,
          firstWeek,
          ...timetable,
        });
      });
      return {};
    }),

    handle(listFollowers, async ({ programId }, { services: { db, clock }, actor }) => ({
      followers: await followersOf(db, actor.userId, programId, clock()),
    })),

    handle(publishProgram, async ({ programId }, { services, actor }) => {
      await publish(services, actor.userId, programId);
      return {};
    }),

    handle(resumeEnrollment, async (input, { services, actor }) => {
      const resuming = { ...input, actorId: actor.userId };
      await writeAs(services, actor, (writer) => resumePlan(writer, resuming));
      return {};
    }),
  ],
};
