import { badgesForBests } from '@coached/domain/achievements/badge';
import type { PersonalBest } from '@coached/domain/achievements/record';
import type { Scope } from '@coached/domain/sync/scope';
import { sql } from 'kysely';
import { replaceRows } from '../sync/put.ts';
import type { Writer } from '../sync/writer.ts';

export async function awardBestBadges(
  writer: Writer,
  scope: Scope,
  newBests: readonly PersonalBest[],
): Promise<void> {
  if (newBests.length === 0) return;
  const { total, earnedIds } = await writer.db
    .selectFrom('exerciseRecords')
    .select([
      sql<number>`sum(new_best_count)`.as('total'),
      sql<string[]>`array(select id::text from badges where scope = ${scope})`.as('earnedIds'),
    ])
    .where('scope', '=', scope)
    .executeTakeFirstOrThrow();
  const after = badgesForBests(newBests, total, earnedIds);
  await replaceRows(writer, scope, 'badges', { before: [], after });
}
