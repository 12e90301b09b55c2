import { groupBy, range, sortBy, uniq } from 'es-toolkit';
import { GOALS, LEVELS } from '../accounts/profile.ts';
import {
  choice,
  count,
  flag,
  type Infer,
  integer,
  list,
  record,
  requiredText,
  rowId,
  text,
} from '../contract/fields.ts';
import { videoSource } from '../media/video.ts';
import { defineEntity } from '../sync/entity.ts';
import { MAX_EXERCISES_PER_WORKOUT } from '../workouts/log.ts';
import { prescription } from './prescription.ts';

export const MAX_WEEKS = 52;
export const PROGRAM_EQUIPMENT = ['gym', 'dumbbells', 'none'] as const;

export const title = requiredText(100);
export const description = text(2000);
export const weeks = integer(1, MAX_WEEKS);

const program = record({
  id: rowId,
  title,
  description,
  level: choice(LEVELS),
  goal: choice(GOALS),
  equipment: choice(PROGRAM_EQUIPMENT),
  weeks,
  /** The library's exercise whose poster is on its cover. */
  coverExerciseId: rowId.nullable(),
  /** Lets the library be listed without loading its days. Null where they can be edited. */
  outline: record({ daysPerWeek: integer(0, 7), minutes: count, followAlong: flag }).nullable(),
  archived: flag,
});

/** What a scheduled workout copies from its program's day. */
export const dayContent = {
  week: weeks,
  /** Counted from the start date, not from Monday. */
  day: integer(1, 7),
  title,
  notes: description,
  /** The player opens hands-free, and runs the sets against the clock. */
  followAlong: flag,
  /** A video of the whole workout. */
  videoKey: videoSource.nullable(),
  items: list(prescription, MAX_EXERCISES_PER_WORKOUT),
};

const programDay = record({ id: rowId, programId: rowId, ...dayContent });

export type Program = Infer<typeof program>;
export type ProgramDay = Infer<typeof programDay>;

export const programs = defineEntity({
  schema: program,
  scopes: ['library', 'account'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: ['title', 'description', 'level', 'goal', 'equipment', 'weeks', 'archived'],
    delete: true,
  },
});

export const programDays = defineEntity({
  schema: programDay,
  scopes: ['library', 'account'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: ['week', 'day', 'title', 'notes', 'followAlong', 'videoKey'],
    delete: true,
  },
  parent: { entity: programs, field: 'programId' },
  shelf: { kind: 'group', field: 'programId' },
  media: ['videoKey'],
});

export const NEW_PROGRAM: Omit<Program, 'id' | 'title'> = {
  description: '',
  level: 'beginner',
  goal: 'general',
  equipment: 'gym',
  weeks: 1,
  coverExerciseId: null,
  outline: null,
  archived: false,
};

export const BLANK_DAY = { notes: '', followAlong: false, videoKey: null, items: [] };

/** The exercises that these days name, alternatives included. */
export function exerciseIdsIn(days: readonly Pick<ProgramDay, 'items'>[]): string[] {
  return uniq(
    days.flatMap(({ items }) =>
      items.flatMap(({ exerciseId, alternativeIds = [] }) => [exerciseId, ...alternativeIds]),
    ),
  );
}

export interface ProgramWeek {
  id: string;
  week: number;
  days: ProgramDay[];
}

export function weeksOf(of: Program, days: readonly ProgramDay[]): ProgramWeek[] {
  const byWeek = groupBy(days, ({ week }) => week);
  return range(1, of.weeks + 1).map((week) => ({
    id: String(week),
    week,
    days: byWeek[week] ?? [],
  }));
}

/** Where a new workout goes in a week: alternate days first, so that rest falls between. */
export function nextFreeDay(week: readonly ProgramDay[]): number {
  return [1, 3, 5, 6, 2, 4, 7].find((number) => week.every(({ day }) => day !== number)) ?? 7;
}

export function inProgramOrder<Each extends Pick<ProgramDay, 'id' | 'week' | 'day'>>(
  days: readonly Each[],
): Each[] {
  return sortBy(days, ['week', 'day', 'id']);
}

/** The days that become workouts: those within the program's length that hold an exercise. */
export function trainingDays(of: Program, days: readonly ProgramDay[]): ProgramDay[] {
  return inProgramOrder(days.filter(({ week, items }) => week <= of.weeks && items.length > 0));
}
