import { actionOf } from '@coached/domain/sync/actions';
import { recentSince } from '@coached/domain/sync/feed';
import type { Receipt, Write } from '@coached/domain/sync/write';
import { earlier, type Instant } from '@coached/domain/time/instant';
import { query } from '../database/query.ts';
import { commitChanges } from './commit.ts';
import { settleContest } from './contest.ts';
import { readWorkingSet } from './read.ts';
import type { Writer } from './writer.ts';

/** Notes a write's id, and gives the stamp that it had when it first came. */
async function recordWrite(
  { db, now }: Writer,
  userId: string,
  write: Write,
): Promise<{ stamp: Instant; isNew: boolean }> {
  const fresh = { stamp: earlier(write.stamp, now), isNew: true };
  const [recorded = fresh] = await query<typeof fresh>(
    db,
    `insert into writes (user_id, id, stamp, received_at) values ($1, $2, $3, $4)
    on conflict (user_id, id) do update set received_at = $4 returning stamp, xmax = 0 as is_new`,
    [userId, write.writeId, fresh.stamp, now],
  );
  return recorded;
}

async function carryOut(writer: Writer, { scope, intent, stamp }: Write): Promise<void> {
  if (intent.kind !== 'action') return commitChanges(writer, scope, [intent], stamp);
  const action = actionOf(intent.action);
  const tables = await readWorkingSet(
    writer.db,
    scope,
    action.reads,
    recentSince(stamp),
    action.rowIds?.(intent.input),
  );
  const contest = action.contests?.(intent.input);
  const lost = contest && (await settleContest(writer, scope, contest, stamp));
  // Its changes follow from the rows as they now are, and stand or fall together: no stamp.
  return commitChanges(writer, scope, action.run(tables, intent.input, lost));
}

/** Commits a device's write, once however often it is sent. */
export async function acceptWrite(writer: Writer, userId: string, write: Write): Promise<Receipt> {
  const { stamp, isNew } = await recordWrite(writer, userId, write);
  if (isNew) await carryOut(writer, { ...write, stamp });
  const { epoch, version } = writer.counterOf(write.scope);
  return { epoch, version, stamp, now: writer.now };
}
