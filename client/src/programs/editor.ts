import { MAX_WEEKS, type Program, type ProgramDay } from '@coached/domain/programs/program';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';

type Items = ProgramDay['items'];

/** The edits that a coach can make to one of their programs. Each works offline. */
export interface ProgramEditor {
  edit(fields: Edit<'programs'>): Promise<void>;
  delete(): Promise<void>;
  addDay(day: Omit<ProgramDay, 'id' | 'programId'>): Promise<string>;
  editDay(dayId: string, fields: Edit<'programDays'>): Promise<void>;
  changeItems(dayId: string, change: (items: Items) => Items): Promise<void>;
  deleteDay(dayId: string): Promise<void>;
  /** Adds a week at the end, holding copies of these days. */
  appendWeek(days: readonly ProgramDay[]): Promise<void>;
  removeLastWeek(): Promise<void>;
}

/** Makes a program of the coach's own, with copies of these days, and gives its id. */
export async function createProgram(
  client: Client,
  program: Omit<Program, 'id'>,
  days: readonly ProgramDay[] = [],
): Promise<string> {
  const scope = accountScope(client.userId);
  const programId = client.newId();
  await client.command((command) => {
    command.create(scope, 'programs', { ...program, id: programId, outline: null });
    for (const day of days)
      command.create(scope, 'programDays', { ...day, id: client.newId(), programId });
  });
  return programId;
}

/** The program's days must be loaded. */
export function programEditor(client: Client, programId: string): ProgramEditor {
  const scope = accountScope(client.userId);
  const weekCount = (): number =>
    client.rows(scope, 'programs').find(({ id }) => id === programId)?.weeks ?? 0;
  const days = (): ProgramDay[] =>
    client.rows(scope, 'programDays').filter((day) => day.programId === programId);

  return {
    edit: (fields) =>
      client.command((command) => command.edit(scope, 'programs', programId, fields)),
    delete: () => client.command((command) => command.delete(scope, 'programs', programId)),
    async addDay(day) {
      const id = client.newId();
      await client.command((command) =>
        command.create(scope, 'programDays', { ...day, id, programId }),
      );
      return id;
    },
    editDay: (dayId, fields) =>
      client.command((command) => command.edit(scope, 'programDays', dayId, fields)),
    changeItems: (dayId, change) =>
      client.command((command) => {
        const day = days().find(({ id }) => id === dayId);
        if (day) command.edit(scope, 'programDays', dayId, { items: change(day.items) });
      }),
    deleteDay: (dayId) => client.command((command) => command.delete(scope, 'programDays', dayId)),
    appendWeek: (copied) =>
      client.command((command) => {
        const week = weekCount() + 1;
        if (week > MAX_WEEKS) return;
        command.edit(scope, 'programs', programId, { weeks: week });
        for (const day of copied)
          command.create(scope, 'programDays', { ...day, id: client.newId(), week });
      }),
    removeLastWeek: () =>
      client.command((command) => {
        const last = weekCount();
        if (last <= 1) return;
        command.edit(scope, 'programs', programId, { weeks: last - 1 });
        for (const { id, week } of days())
          if (week === last) command.delete(scope, 'programDays', id);
      }),
  };
}
