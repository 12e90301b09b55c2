import { Refusal } from '@coached/domain/contract/problem';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { exerciseIdsIn } from '@coached/domain/programs/program';
import { message } from '@coached/domain/strings/message';
import { changedFields } from '@coached/domain/sync/change';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';

/**
 * Changes the coach's own exercise, or their version of a bundled one, which the first change makes.
 * It works offline, and gives the function that takes the change back.
 */
export async function reviseExercise(
  client: Client,
  exercise: Exercise,
  fields: Edit<'exercises'>,
): Promise<() => Promise<void>> {
  const scope = accountScope(client.userId);
  const { id } = exercise;
  const isStored = client.rows(scope, 'exercises').some((each) => each.id === id);
  await client.command((command) => command.amend(scope, 'exercises', exercise, fields));
  return () =>
    client.command((command) =>
      isStored
        ? command.edit(scope, 'exercises', id, changedFields({ ...exercise, ...fields }, exercise))
        : command.delete(scope, 'exercises', id),
    );
}

/** A bundled exercise goes back to the library's version. Any other may not be in a program. */
export async function deleteExercise(client: Client, id: string): Promise<void> {
  const scope = accountScope(client.userId);
  await client.loadShelf(scope, 'programDays', '');
  const use = client.rows(scope, 'programDays').find((day) => exerciseIdsIn([day]).includes(id));
  const program = client.rows(scope, 'programs').find((each) => each.id === use?.programId);
  if (program && client.rows(LIBRARY, 'exercises').every((each) => each.id !== id))
    throw new Refusal({
      status: 409,
      code: 'exercise-in-use',
      message: message('exercises.editor.inUse', { title: program.title }),
    });
  await client.command((command) => command.delete(scope, 'exercises', id));
}
