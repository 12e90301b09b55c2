import type { Readings } from '@coached/domain/devices/batch';
import type { Change } from '@coached/domain/sync/change';
import type { Day } from '@coached/domain/time/day';
import { earlier, type Instant, later } from '@coached/domain/time/instant';
import {
  type ImportPreview,
  SKIP_REASONS,
  type SkippedRows,
  TALLIED,
  type Tallies,
} from '@coached/domain/transfer/preview';
import { setCount } from '@coached/domain/workouts/log';
import { sortBy, sumBy } from 'es-toolkit';
import type { SkippedRow } from '../findings/place.ts';
import type { HistoryPlan } from './history.ts';
import type { ArchivePlan } from './restore.ts';
import type { RosterPlan } from './roster.ts';

/** What an upload would store. It is kept as JSON between the preview and the user's word. */
export type ImportPlan = HistoryPlan | RosterPlan | ArchivePlan;

export interface Planned<Kind = ImportPlan> {
  plan: Kind;
  preview: ImportPreview;
}

/** What takes an import back. */
export interface Undoing {
  account?: Change[];
  client?: Change[];
  /** With it, the changes give way to what the user has written since. */
  stamp?: Instant;
  inviteIds?: string[];
}

type Counts = Partial<Record<Tallies[number]['of'], number>>;

interface Found extends Partial<Omit<ImportPreview, 'skipped' | 'tallies' | 'span'>> {
  counts: Counts;
  dates?: readonly Day[];
  skipped: readonly SkippedRow[];
}

function grouped(skipped: readonly SkippedRow[]): SkippedRows[] {
  const groups = new Map<string, SkippedRows>();
  for (const { line, ...kind } of skipped.toSorted((a, b) => a.line - b.line)) {
    const key = [kind.file, kind.reason, kind.column].join('\n');
    const same = groups.get(key) ?? { ...kind, lines: [] };
    groups.set(key, same);
    if (same.lines.at(-1) !== line) same.lines.push(line);
  }
  return sortBy([...groups.values()], [({ reason }) => SKIP_REASONS.indexOf(reason)]);
}

export function previewOf({ counts, dates = [], skipped, ...rest }: Found): ImportPreview {
  return {
    sources: [],
    questions: [],
    exercises: [],
    unread: [],
    roster: null,
    ...rest,
    tallies: TALLIED.map((of) => ({ of, count: counts[of] ?? 0 })).filter(
      (tally) => tally.count > 0,
    ),
    span: dates.length > 0 ? { from: dates.reduce(earlier), through: dates.reduce(later) } : null,
    skipped: grouped(skipped),
  };
}

export function countReadings(readings: Readings): Pick<Found, 'counts' | 'dates'> {
  const {
    workoutLogs: logs = [],
    measurements: body = [],
    nutritionEntries: food = [],
    dailyActivities: moving = [],
  } = readings;
  return {
    counts: {
      workouts: logs.length,
      sets: sumBy(logs, setCount),
      measurements: body.length,
      foodDays: food.length,
      activityDays: moving.length,
    },
    dates: [...logs, ...body, ...food, ...moving].map(({ date }) => date),
  };
}
