import { accountScope, clientScope, ownScopes, type Scope } from '@coached/domain/sync/scope';
import type { FileImport } from '@coached/domain/transfer/routes';
import { differenceBy, partition } from 'es-toolkit';
import { settlePrivateRows } from '../../dashboard/private-rows.ts';
import { query } from '../../database/query.ts';
import { commitChanges } from '../../sync/commit.ts';
import { readRows } from '../../sync/read.ts';
import { type Writer, writeScopes } from '../../sync/writer.ts';
import type { Undoing } from '../plans/plan.ts';
import { withoutEffects } from '../plans/store-restore.ts';
import { advance, type ImportKey, type ImportServices } from './record.ts';

/** An exercise stays if the user has logged it since. */
async function undoClientRows(
  writer: Writer,
  home: Scope,
  { client = [], stamp }: Undoing,
): Promise<void> {
  const [made, rest] = partition(client, ({ entity }) => entity === 'exercises');
  await commitChanges(writer, home, rest, stamp);
  const logged = await readRows(writer.db, home, 'exerciseRecords');
  await commitChanges(
    writer,
    home,
    differenceBy(made, logged, ({ id }) => id),
  );
}

export function takeImportBack(services: ImportServices, key: ImportKey): Promise<FileImport> {
  const { id, userId } = key;
  return writeScopes(services, ownScopes(userId), async (writer) => {
    const { db } = writer;
    const undone = await advance(db, key, 'done', { state: 'undone' });
    const { undoing } = await db
      .selectFrom('imports')
      .select('undoing')
      .where('id', '=', id)
      .$castTo<{ undoing: Undoing }>()
      .executeTakeFirstOrThrow();
    await commitChanges(withoutEffects(writer), accountScope(userId), undoing.account ?? []);
    await undoClientRows(writer, clientScope(userId), undoing);
    await query(db, 'delete from invites where id = any($1) and used_at is null', [
      undoing.inviteIds ?? [],
    ]);
    await settlePrivateRows(writer, accountScope(userId));
    return undone;
  });
}
