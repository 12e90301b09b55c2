import type { EntityName, Row } from '@coached/domain/sync/entities';
import { exercises } from './exercises/exercises.ts';
import { programs } from './programs/programs.ts';

/** The rows of the library scope. Ids are for ever: logs and plans refer to them. */
export const library: { [Name in EntityName]?: Row<Name>[] } = {
  exercises,
  programs: programs.map(({ program }) => program),
  programDays: programs.flatMap(({ days }) => days),
};
