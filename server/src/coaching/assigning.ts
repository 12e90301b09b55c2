import type { Assignment } from '@coached/domain/coaching/assignment';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { DEFAULT_TIME } from '@coached/domain/programs/enrollment';
import { trainingDays } from '@coached/domain/programs/program';
import { defaultWeekdays } from '@coached/domain/programs/schedule';
import { later } from '@coached/domain/time/instant';
import { v7 as newId } from 'uuid';
import { todayOf } from '../accounts/users.ts';
import { readCheckInForm } from '../checkins/assigning.ts';
import type { Database } from '../database/schema.ts';
import { readHabitTemplate } from '../habits/assigning.ts';
import { readMealTemplate } from '../nutrition/plans.ts';
import { enrollClients } from '../programs/enrollments.ts';
import { readProgram } from '../programs/source.ts';
import type { Writer } from '../sync/writer.ts';
import { heldFor, releaseAssignment } from './held.ts';
import type { Template } from './template.ts';

const READERS = { habit: readHabitTemplate, checkIn: readCheckInForm, mealPlan: readMealTemplate };

export async function readCoachTemplate(
  db: Database,
  coachId: string,
  kind: keyof typeof READERS,
  id: string,
): Promise<Template> {
  const template = await READERS[kind](db, coachId, id);
  if (!template) throw new Refusal(noAccess);
  return template;
}

async function start(
  writer: Writer,
  coachId: string,
  clientId: string,
  assignment: Assignment,
): Promise<void> {
  const { db, now } = writer;
  const { kind, sourceId, weekdays: picked = [], time = DEFAULT_TIME, firstWeek = 1 } = assignment;
  const startDate = later(assignment.startDate, await todayOf(db, clientId, now));
  if (kind !== 'program') {
    const template = await readCoachTemplate(db, coachId, kind, sourceId);
    return template.give(writer, clientId, startDate);
  }

  const { program, days } = await readProgram(db, coachId, sourceId);
  const usual = defaultWeekdays(
    trainingDays(program, days).filter(({ week }) => week >= firstWeek),
    startDate,
  );
  // The program may have gained or lost a day since the weekdays were picked.
  const weekdays = usual.length === picked.length ? picked : usual;
  await enrollClients(writer, {
    programId: sourceId,
    enrollmentId: newId(),
    firstWeek,
    actorId: coachId,
    clientIds: [clientId],
    timetable: { startDate, weekdays, time },
    pauseCurrent: true,
  });
}

/** Starts what was assigned to an invite. What the coach has since deleted or emptied never stops a join. */
export async function startHeld(
  writer: Writer,
  { id, coachId }: { id: string; coachId: string },
  clientId: string,
): Promise<void> {
  for (const assignment of await heldFor(writer.db, id)) {
    await start(writer, coachId, clientId, assignment).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    await releaseAssignment(writer.db, id, assignment.sourceId);
  }
}
