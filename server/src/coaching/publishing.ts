import {
  claimsToCoach,
  countTemplateCopies,
  publishTemplate,
  type TemplateKind,
} from '@coached/domain/coaching/assignment';
import { clientScope } from '@coached/domain/sync/scope';
import { checkInUpdates } from '../checkins/assigning.ts';
import { habitUpdates } from '../habits/publishing.ts';
import { type Call, handle, type Handler } from '../http/handler.ts';
import { commitChanges } from '../sync/commit.ts';
import { writeAs } from '../sync/writer.ts';
import type { CopyUpdate } from './copies.ts';

const UPDATES = { habit: habitUpdates, checkIn: checkInUpdates };

function updatesFor(
  { services: { db, clock }, actor }: Call,
  { kind, templateId }: { kind: TemplateKind; templateId: string },
): Promise<CopyUpdate[]> {
  return UPDATES[kind]({ db, now: clock() }, actor.userId, templateId);
}

function isBehind({ changes }: CopyUpdate): boolean {
  return changes.length > 0;
}

export const publishingHandlers: Handler[] = [
  handle(countTemplateCopies, async (template, call) => {
    const updates = await updatesFor(call, template);
    return { clients: updates.length, behind: updates.filter(isBehind).length };
  }),

  handle(publishTemplate, async (template, call) => {
    const { userId } = call.actor;
    const clientIds = (await updatesFor(call, template))
      .filter(isBehind)
      .map(({ clientId }) => clientId);
    await writeAs(
      call.services,
      { userId, claims: claimsToCoach({ clientIds }) },
      async (writer) => {
        // Read again, since a client may have changed their copy before it was locked.
        for (const { clientId, changes } of await UPDATES[template.kind](
          writer,
          userId,
          template.templateId,
        ))
          if (clientIds.includes(clientId))
            await commitChanges(writer, clientScope(clientId), changes);
      },
    );
    return {};
  }),
];
