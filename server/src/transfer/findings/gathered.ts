import type { DayEntity } from '@coached/domain/devices/batch';
import type { ImportPreview } from '@coached/domain/transfer/preview';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { pick } from 'es-toolkit';
import type { FoundDays } from './days.ts';
import type { Findings } from './findings.ts';
import type { Placed } from './place.ts';

/** Findings once all is read: plain data, which can pass between threads. */
export type Gathered = Pick<Findings, 'skipped' | 'unread'> & {
  questions: ImportPreview['questions'];
  sources: GatheredSource[];
};

export type GatheredSource = Pick<FoundDays, DayEntity> & {
  source: string;
  workoutLogs: Placed<WorkoutLog>[];
};

export function gatheredFrom({ sources, doubts, skipped, unread }: Findings): Gathered {
  return {
    sources: sources.map(({ source, workouts, days }) => ({
      source,
      workoutLogs: workouts.logs(),
      ...pick(days, ['measurements', 'dailyActivities', 'nutritionEntries']),
    })),
    questions: doubts.open(),
    skipped,
    unread,
  };
}
