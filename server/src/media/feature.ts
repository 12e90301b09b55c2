import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { originalOf } from '@coached/domain/media/key';
import { beginDownload, beginUpload } from '@coached/domain/media/routes';
import type { Feature } from '../feature.ts';
import { handle } from '../http/handler.ts';
import type { Limit } from '../http/limiter.ts';
import { writeAs } from '../sync/writer.ts';
import { maySee } from './access.ts';
import { completeFile, mountFiles } from './files.ts';
import { reserveRoom } from './reserve.ts';
import { signedPath } from './signing.ts';
import { sweepMedia } from './sweep.ts';

const UPLOADS_PER_ACCOUNT: Limit = { name: 'uploads', tries: 1000, perSeconds: 3600 };

export const media: Feature = {
  tables: { mediaFiles: { holder: { user: ['ownerId'] } } },
  jobs: [sweepMedia],
  mount: mountFiles,
  handlers: [
    handle(beginUpload, async (file, { services, actor }) => {
      await services.limiter.spend(UPLOADS_PER_ACCOUNT, actor.userId);
      const isAwaited = await writeAs(services, actor, (writer) =>
        reserveRoom(writer, services.settings, file),
      );
      return { path: isAwaited ? signedPath(services, 'PUT', file.key) : null };
    }),

    handle(beginDownload, async ({ key }, { services, actor }) => {
      if (!(await maySee(services, actor.userId, originalOf(key)))) throw new Refusal(noAccess);
      const { kind, bytes } = await completeFile(services, key);
      return { path: signedPath(services, 'GET', key), kind, bytes };
    }),
  ],
};
