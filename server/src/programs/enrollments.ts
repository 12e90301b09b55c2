import { enroll, resume } from '@coached/domain/programs/enroll';
import type { Program } from '@coached/domain/programs/program';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { uniq } from 'es-toolkit';
import { commitChanges } from '../sync/commit.ts';
import { readRow } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';
import { clearCalendars, type Placing, readPlan } from './calendar.ts';
import { readProgram } from './source.ts';

/** Copies a program, with its exercises, into each client's scope and onto their calendar. */
export async function enrollClients(
  writer: Writer,
  {
    programId,
    enrollmentId: id,
    firstWeek,
    ...placing
  }: Placing & { programId: string; enrollmentId: string; firstWeek?: number },
): Promise<Program> {
  const { actorId, timetable } = placing;
  const { program, days, exercises } = await readProgram(writer.db, actorId, programId);
  const assignedBy = placing.clientIds.includes(actorId) ? null : actorId;
  const changes = [
    ...exercises.map((exercise) => createRow('exercises', exercise)),
    ...enroll({ id, program, days, timetable, assignedBy, firstWeek }),
  ];

  const clientIds: string[] = [];
  for (const clientId of uniq(placing.clientIds)) {
    const isRepeat = await readRow(writer.db, clientScope(clientId), 'enrollments', id);
    if (!isRepeat) clientIds.push(clientId);
  }
  await clearCalendars(writer, { ...placing, clientIds });
  for (const clientId of clientIds) await commitChanges(writer, clientScope(clientId), changes);
  return program;
}

export async function resumePlan(
  writer: Writer,
  {
    clientId,
    enrollmentId,
    ...placing
  }: Omit<Placing, 'clientIds'> & { clientId: string; enrollmentId: string },
): Promise<void> {
  const scope = clientScope(clientId);
  const enrollment = await readRow(writer.db, scope, 'enrollments', enrollmentId);
  if (enrollment?.state === 'active') return;
  await clearCalendars(writer, { ...placing, clientIds: [clientId] });
  const plan = await readPlan(writer, clientId);
  await commitChanges(writer, scope, resume(plan, enrollmentId, placing.timetable));
}
