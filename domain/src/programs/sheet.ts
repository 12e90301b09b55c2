import { omit, pick, range, without } from 'es-toolkit';
import { inProgramOrder, MAX_WEEKS, type Program, type ProgramDay } from './program.ts';
import { type Step, stepped } from './step.ts';

/** A program as its builder has it. Each edit is a function from one sheet to the next. */
export interface Sheet {
  program: Program;
  days: ProgramDay[];
}

export type Slot = Pick<ProgramDay, 'week' | 'day'>;

export function isIn(slot: Slot, { week, day }: Slot): boolean {
  return slot.week === week && slot.day === day;
}

export function withDetails(sheet: Sheet, fields: Partial<Program>): Sheet {
  return { ...sheet, program: { ...sheet.program, ...fields } };
}

export function withDay(
  sheet: Sheet,
  dayId: string,
  change: (day: ProgramDay) => Partial<ProgramDay>,
): Sheet {
  return {
    ...sheet,
    days: sheet.days.map((day) => (day.id === dayId ? { ...day, ...change(day) } : day)),
  };
}

/** Adds days, and the weeks that they need. */
export function withDays({ program, days }: Sheet, added: ProgramDay[]): Sheet {
  return {
    program: { ...program, weeks: Math.max(program.weeks, ...added.map(({ week }) => week)) },
    days: [...days, ...added],
  };
}

export function withoutDay(sheet: Sheet, dayId: string): Sheet {
  return { ...sheet, days: sheet.days.filter(({ id }) => id !== dayId) };
}

/** Whatever is in the slot takes the moved day's place. */
export function moveDay(sheet: Sheet, dayId: string, to: Slot): Sheet {
  const moved = sheet.days.find(({ id }) => id === dayId);
  if (!moved) return sheet;
  const days = sheet.days.map((day) =>
    isIn(to, day) ? { ...day, ...pick(moved, ['week', 'day']) } : day,
  );
  return withDay({ ...sheet, days }, dayId, () => to);
}

/** Gives one week's days this order, on the same days of the week. */
export function reorderDays(sheet: Sheet, dayIds: string[]): Sheet {
  const slots = inProgramOrder(sheet.days.filter(({ id }) => dayIds.includes(id)));
  return {
    ...sheet,
    days: sheet.days.map((each) => ({
      ...each,
      day: (slots[dayIds.indexOf(each.id)] ?? each).day,
    })),
  };
}

/** Puts an exercise at a position of its own day, or of another. */
export function moveItem(
  sheet: Sheet,
  from: { dayId: string; itemId: string },
  to: { dayId: string; index: number },
  newId: string,
): Sheet {
  const item = sheet.days
    .find(({ id }) => id === from.dayId)
    ?.items.find(({ id }) => id === from.itemId);
  if (!item || sheet.days.every(({ id }) => id !== to.dayId)) return sheet;
  // Copies of a day share their exercises' ids.
  const placed = from.dayId === to.dayId ? item : { ...omit(item, ['group']), id: newId };
  const lifted = withDay(sheet, from.dayId, ({ items }) => ({ items: without(items, item) }));
  return withDay(lifted, to.dayId, ({ items }) => ({
    items: [...items.slice(0, to.index), placed, ...items.slice(to.index)],
  }));
}

/** Adds copies of a week at the end, each one step harder than the one before. */
export function copyWeek(
  sheet: Sheet,
  week: number,
  { copies, step }: { copies: number; step: Step },
  newId: () => string,
): Sheet {
  const weeks = range(
    sheet.program.weeks + 1,
    Math.min(MAX_WEEKS, sheet.program.weeks + copies) + 1,
  );
  const copied = sheet.days.filter((day) => day.week === week);
  return withDays(
    withDetails(sheet, { weeks: sheet.program.weeks + weeks.length }),
    weeks.flatMap((to, index) =>
      copied.map((day) => ({
        ...day,
        id: newId(),
        week: to,
        items: day.items.map((item) => stepped(item, step, index + 1)),
      })),
    ),
  );
}

/** Later weeks move up. */
export function removeWeek({ program, days }: Sheet, week: number): Sheet {
  return {
    program: { ...program, weeks: Math.max(1, program.weeks - 1) },
    days: days
      .filter((day) => day.week !== week)
      .map((day) => (day.week > week ? { ...day, week: day.week - 1 } : day)),
  };
}
