import type { Program, ProgramDay } from '@coached/domain/programs/program';
import type { Sheet } from '@coached/domain/programs/sheet';
import { changedFields } from '@coached/domain/sync/change';
import { accountScope, type Scope } from '@coached/domain/sync/scope';
import { differenceBy, isEqual, keyBy } from 'es-toolkit';
import type { Client } from '../client.ts';
import type { Command } from '../sync/command.ts';

/** Makes a program of the coach's own, with copies of these days, and gives its id. */
export async function createProgram(
  client: Client,
  program: Omit<Program, 'id'>,
  days: readonly ProgramDay[] = [],
): Promise<string> {
  const scope = accountScope(client.userId);
  const programId = client.newId();
  await client.command((command) => {
    command.create(scope, 'programs', {
      ...program,
      id: programId,
      outline: null,
      archived: false,
    });
    for (const day of days)
      command.create(scope, 'programDays', { ...day, id: client.newId(), programId });
  });
  return programId;
}

/** Writes no more than differs, so that an edit competes with no other device's edit of anything else. */
function writeDifference(command: Command, scope: Scope, before: Sheet, after: Sheet): void {
  const programId = after.program.id;
  if (!isEqual(before.program, after.program))
    command.edit(scope, 'programs', programId, changedFields(before.program, after.program));
  for (const { id } of differenceBy(before.days, after.days, (day) => day.id))
    command.delete(scope, 'programDays', id);
  const earlier = keyBy(before.days, ({ id }) => id);
  for (const day of after.days) {
    const was = earlier[day.id];
    if (!was) {
      command.create(scope, 'programDays', day);
      continue;
    }
    const { items, ...fields } = changedFields(was, day);
    if (Object.keys(fields).length > 0) command.edit(scope, 'programDays', day.id, fields);
    if (items)
      command.act(scope, 'reviseItems', {
        programId,
        dayId: day.id,
        before: was.items,
        after: items,
      });
  }
}

/**
 * Edits one of the coach's programs, whose days must be loaded. It works offline, and gives the
 * function that takes the edit back, unless nothing changed.
 */
export async function reviseProgram(
  client: Client,
  programId: string,
  change: (sheet: Sheet) => Sheet,
): Promise<(() => Promise<void>) | undefined> {
  const scope = accountScope(client.userId);
  let takeBack: (() => Promise<void>) | undefined;
  await client.command((command) => {
    const program = client.rows(scope, 'programs').find(({ id }) => id === programId);
    if (!program) return;
    const before = {
      program,
      days: client.rows(scope, 'programDays').filter((day) => day.programId === programId),
    };
    const after = change(before);
    if (isEqual(before, after)) return;
    writeDifference(command, scope, before, after);
    takeBack = () => client.command((undoing) => writeDifference(undoing, scope, after, before));
  });
  return takeBack;
}
