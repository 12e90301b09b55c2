import { MEDIA_FOLDER } from '@coached/content/media';
import { Refusal } from '@coached/domain/contract/problem';
import { BUNDLED_MEDIA_PATH } from '@coached/domain/media/bundled';
import { originalOf } from '@coached/domain/media/key';
import type { MediaKind } from '@coached/domain/media/limits';
import { notUploaded } from '@coached/domain/media/routes';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { receiveFile } from './receive.ts';
import { FILES_PATH, type Signed, signedKey } from './signing.ts';
import { mountUploads } from './uploads.ts';

interface StoredFile {
  kind: MediaKind;
  bytes: number;
  contentType: string;
}

export function completeFile({ db }: Services, key: string): Promise<StoredFile> {
  return db
    .selectFrom('mediaFiles')
    .select(['kind', 'bytes', 'contentType'])
    .where('key', '=', originalOf(key))
    .where('contentType', 'is not', null)
    .$narrowType<StoredFile>()
    .executeTakeFirstOrThrow(() => new Refusal(notUploaded));
}

/** Serves the bundled clips to anyone, and users' files to whoever has a signed URL. */
export async function mountFiles(http: FastifyInstance, services: Services): Promise<void> {
  await http.register(serveStatic, {
    root: MEDIA_FOLDER,
    prefix: BUNDLED_MEDIA_PATH,
    maxAge: '1d',
    decorateReply: false,
  });

  await http.register(async (files) => {
    await files.register(serveStatic, { serve: false, contentType: false, cacheControl: false });
    files.get<Signed>(`${FILES_PATH}*`, async (request, reply) => {
      const key = signedKey(services, 'GET', request);
      const { contentType } = await completeFile(services, key);
      return reply
        .type(contentType)
        .header('cache-control', 'no-store')
        .sendFile(key, services.settings.mediaFolder);
    });
  });
  await mountUploads(http, services, FILES_PATH, (...sent) => receiveFile(services, ...sent));
}
