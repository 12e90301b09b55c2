import { type Badge, badgesForBests } from '@coached/domain/achievements/badge';
import { foldLogs } from '@coached/domain/achievements/fold';
import type { ExerciseRecord, PersonalBest } from '@coached/domain/achievements/record';
import type { Tables } from '@coached/domain/sync/action';
import type { Scope } from '@coached/domain/sync/scope';
import { sumBy } from 'es-toolkit';
import type { Client } from '../client.ts';
import { canReplay } from './replay.ts';

export interface Achievements {
  records: ExerciseRecord[];
  /** Those that are loaded. */
  bests: PersonalBest[];
  /** Of all time. */
  bestCount: number;
  badges: Badge[];
}

export const ACHIEVEMENT_TABLES = [
  'workoutLogs',
  'exerciseRecords',
  'personalBests',
  'badges',
] as const;

type Sources = Tables<(typeof ACHIEVEMENT_TABLES)[number]>;

function sourcesOf(client: Client, scope: Scope): Sources {
  return {
    workoutLogs: client.rows(scope, 'workoutLogs'),
    exerciseRecords: client.rows(scope, 'exerciseRecords'),
    personalBests: client.rows(scope, 'personalBests'),
    badges: client.rows(scope, 'badges'),
  };
}

/** The server's summaries, with the logs that it has not yet seen folded onto them. */
export function achievementsOf(
  client: Client,
  scope: Scope,
  sources = sourcesOf(client, scope),
  replays = canReplay(client, scope),
): Achievements {
  const unseen = sources.workoutLogs.filter(
    ({ id }) => replays || !client.isConfirmed(scope, 'workoutLogs', id),
  );
  const { records, newBests } = foldLogs(replays ? [] : sources.exerciseRecords, unseen);
  const bestCount = sumBy(records, ({ newBestCount }) => newBestCount);
  const earnedIds = sources.badges.map(({ id }) => id);
  return {
    records,
    bests: replays ? newBests : [...sources.personalBests, ...newBests],
    bestCount,
    badges: [...sources.badges, ...badgesForBests(newBests, bestCount, earnedIds)],
  };
}
