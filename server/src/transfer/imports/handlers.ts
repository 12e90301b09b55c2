import { Refusal } from '@coached/domain/contract/problem';
import { unanswered } from '@coached/domain/transfer/preview';
import { questionsOpen } from '@coached/domain/transfer/problems';
import * as routes from '@coached/domain/transfer/routes';
import { type Call, handle } from '../../http/handler.ts';
import type { Limit } from '../../http/limiter.ts';
import { enqueue } from '../../jobs/job.ts';
import { signedPath } from '../../media/signing.ts';
import { readImportJob, storeImportJob } from './jobs.ts';
import { advance, type ImportKey, importOf, newImport, uploadKeyOf } from './record.ts';
import { takeImportBack } from './undo.ts';
import { IMPORT_FILES_PATH } from './upload.ts';

const READS_PER_ACCOUNT: Limit = { name: 'imports', tries: 100, perSeconds: 3600 };

async function ownImport(
  { services, actor }: Call,
  id: string,
): Promise<routes.FileImport & { key: ImportKey }> {
  const key = { id, userId: actor.userId };
  return { ...(await importOf(services.db, key)), key };
}

export const importHandlers = [
  handle(routes.beginImport, async (file, { services, actor }) => {
    await services.limiter.spend(READS_PER_ACCOUNT, actor.userId);
    const key = await newImport(services, actor.userId, file);
    return { id: key.id, path: signedPath(services, 'PUT', uploadKeyOf(key), IMPORT_FILES_PATH) };
  }),

  handle(routes.listImports, async (_, { services, actor }) => ({
    imports: await services.db
      .selectFrom('imports')
      .select(['id', 'name', 'createdAt', 'state'])
      .where('userId', '=', actor.userId)
      .where('state', '!=', 'uploading')
      .orderBy('createdAt', 'desc')
      .limit(routes.LISTED_IMPORTS)
      .$castTo<routes.ListedImport>()
      .execute(),
  })),

  handle(routes.getImport, ({ id }, { services, actor }) =>
    importOf(services.db, { id, userId: actor.userId }),
  ),

  handle(routes.answerImport, async ({ id, answers }, call) => {
    const { key } = await ownImport(call, id);
    await call.services.limiter.spend(READS_PER_ACCOUNT, key.userId);
    return call.services.db.transaction().execute(async (db) => {
      await enqueue(db, readImportJob, key);
      return advance(db, key, 'ready', { state: 'reading', answers });
    });
  }),

  handle(routes.confirmImport, async ({ id, matches }, call) => {
    const { key, preview, answers } = await ownImport(call, id);
    if (preview && unanswered(preview, answers).length > 0) throw new Refusal(questionsOpen);
    return call.services.db.transaction().execute(async (db) => {
      await enqueue(db, storeImportJob, { ...key, matches });
      return advance(db, key, 'ready', { state: 'storing' });
    });
  }),

  handle(routes.undoImport, async ({ id }, call) =>
    takeImportBack(call.services, (await ownImport(call, id)).key),
  ),
];
