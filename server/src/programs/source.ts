import { noAccess, Refusal } from '@coached/domain/contract/problem';
import type { Exercise } from '@coached/domain/exercises/exercise';
import { exerciseIdsIn, type Program, type ProgramDay } from '@coached/domain/programs/program';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import type { Database } from '../database/schema.ts';
import { readExercises } from '../exercises/copies.ts';
import { readRow, readRows } from '../sync/read.ts';

/** All that is needed to follow a program. */
export interface ProgramSource {
  program: Program;
  days: ProgramDay[];
  exercises: Exercise[];
}

/** Reads one of the user's own programs, or one from the library. */
export async function readProgram(
  db: Database,
  userId: string,
  programId: string,
): Promise<ProgramSource> {
  for (const scope of [accountScope(userId), LIBRARY] as const) {
    const program = await readRow(db, scope, 'programs', programId);
    if (!program) continue;
    const days = await readRows(db, scope, 'programDays', {
      field: 'programId',
      anyOf: [programId],
    });
    const ids = exerciseIdsIn(days);
    const exercises = await readExercises(db, userId, ids);
    if (exercises.length === ids.length) return { program, days, exercises };
  }
  throw new Refusal(noAccess);
}
