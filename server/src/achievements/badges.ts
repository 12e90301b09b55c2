import { badgesForBests } from '@coached/domain/achievements/badge';
import type { PersonalBest } from '@coached/domain/achievements/record';
import type { Scope } from '@coached/domain/sync/scope';
import { query } from '../database/query.ts';
import { replaceRows } from '../sync/put.ts';
import type { Writer } from '../sync/writer.ts';

export async function awardBestBadges(
  writer: Writer,
  scope: Scope,
  newBests: readonly PersonalBest[],
): Promise<void> {
  if (newBests.length === 0) return;
  const [found] = await query<{ total: number; earnedIds: string[] }>(
    writer.db,
    `select sum(new_best_count) as total, array(select id::text from badges where scope = $1) as earned_ids
    from exercise_records where scope = $1`,
    [scope],
  );
  const after = badgesForBests(newBests, found?.total ?? 0, found?.earnedIds ?? []);
  await replaceRows(writer, scope, 'badges', { before: [], after });
}
