import { Refusal } from '@coached/domain/contract/problem';
import { ownerOf } from '@coached/domain/media/key';
import { type MediaKind, MEGABYTE, sizeProblem } from '@coached/domain/media/limits';
import { accountFull } from '@coached/domain/media/routes';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { sql } from 'kysely';
import type { StorageSettings } from '../settings.ts';
import type { Writer } from '../sync/writer.ts';

/**
 * Counts a coming file against its owner's total, under the lock of their account, and tells
 * whether it is still to be sent.
 */
export async function reserveRoom(
  { db, now }: Writer,
  { mediaMegabytesPerAccount }: StorageSettings,
  { key, kind, bytes }: { key: string; kind: MediaKind; bytes: number },
): Promise<boolean> {
  const ownerId = ownerOf(key);
  const { otherBytes, isComplete } = await db
    .selectFrom('mediaFiles')
    .select([
      sql<number>`coalesce(sum(bytes) filter (where key <> ${key}), 0)::bigint`.as('otherBytes'),
      sql<boolean | null>`bool_or(key = ${key} and content_type is not null)`.as('isComplete'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (isComplete) return false;
  const problem = sizeProblem(kind, bytes);
  if (problem) throw new Refusal(problem);
  if (otherBytes + bytes > mediaMegabytesPerAccount * MEGABYTE) throw new Refusal(accountFull);

  const awaited = { kind, bytes, keptUntil: addMs(now, DAY_MS) };
  await db
    .insertInto('mediaFiles')
    .values({ key, ownerId, ...awaited })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet(awaited).where('mediaFiles.contentType', 'is', null),
    )
    .execute();
  return true;
}
