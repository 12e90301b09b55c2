import { assignProgram, resumeEnrollment, startProgram } from '@coached/domain/programs/routes';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import { writeAs } from '../sync/writer.ts';
import { enrollClients, resumePlan } from './enrollments.ts';

export const programs: Feature = {
  handlers: [
    handle(startProgram, async (input, { services, actor }) => {
      const starting = { ...input, actorId: actor.userId, clientIds: [actor.userId] };
      await writeAs(services, actor, (writer) => enrollClients(writer, starting));
      return {};
    }),

    handle(assignProgram, async (input, { services, actor }) => {
      const assigning = { ...input, actorId: actor.userId };
      await writeAs(services, actor, (writer) => enrollClients(writer, assigning));
      return {};
    }),

    handle(resumeEnrollment, async (input, { services, actor }) => {
      const resuming = { ...input, actorId: actor.userId };
      await writeAs(services, actor, (writer) => resumePlan(writer, resuming));
      return {};
    }),
  ],
};
