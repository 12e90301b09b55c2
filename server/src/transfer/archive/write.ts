import { openAsBlob } from 'node:fs';
import { basename, join } from 'node:path';
import type { MediaKind } from '@coached/domain/media/limits';
import { BlobReader, TextReader, ZipWriter } from '@zip.js/zip.js';
import { kebabCase } from 'es-toolkit';
import type { Database } from '../../database/schema.ts';
import type { Services } from '../../services.ts';
import { ARCHIVE_VERSION, type ArchiveManifest, MANIFEST_FILE, recordsFile } from './layout.ts';
import { ownTables } from './records.ts';
import { logsAsCsv, toCsv } from './spreadsheets.ts';

interface Contents {
  texts: Map<string, () => string>;
  media: ArchiveManifest['media'];
}

async function mediaOf(db: Database, userId: string): Promise<Contents['media']> {
  const files = await db
    .selectFrom('mediaFiles')
    .select(['key', 'kind', 'contentType'])
    .where('ownerId', '=', userId)
    .where('contentType', 'is not', null)
    .orderBy('key')
    .$narrowType<{ kind: MediaKind; contentType: string }>()
    .execute();
  return files.map(({ key, kind, contentType }) => ({
    key,
    kind,
    file: `media/${basename(key)}.${basename(contentType)}`,
  }));
}

async function contentsOf(services: Services, userId: string): Promise<Contents> {
  const { db, clock } = services;
  const manifest: ArchiveManifest = {
    format: 'coached-export',
    version: ARCHIVE_VERSION,
    exportedAt: clock(),
    userId,
    media: await mediaOf(db, userId),
  };
  const sets = await logsAsCsv(db, userId);
  const texts: Contents['texts'] = new Map();
  texts.set(MANIFEST_FILE, () => JSON.stringify(manifest, null, 2));
  for (const { folder, table, rows } of await ownTables(services, userId)) {
    texts.set(
      recordsFile(folder, table),
      () => `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
    );
    texts.set(`spreadsheets/${folder}/${kebabCase(table)}.csv`, () =>
      table === 'workoutLogs' ? sets : toCsv(rows),
    );
  }
  return { texts, media: manifest.media };
}

async function writeZip(
  { settings }: Services,
  contents: Contents,
  target: WritableStream,
): Promise<void> {
  const zip = new ZipWriter(target, { useWebWorkers: false });
  for (const [name, write] of contents.texts) await zip.add(name, new TextReader(write()));
  for (const { key, file } of contents.media)
    await zip.add(file, new BlobReader(await openAsBlob(join(settings.mediaFolder, key))), {
      level: 0,
    });
  await zip.close();
}

/** The zip is made as it is sent, so no copy rests on the server. */
export async function exportZip(
  services: Services,
  userId: string,
): Promise<ReadableStream<Uint8Array>> {
  const contents = await services.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => contentsOf({ ...services, db }, userId));
  const failure = Promise.withResolvers<unknown>();
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
    start: (controller) => void failure.promise.then((error) => controller.error(error)),
  });
  writeZip(services, contents, writable).catch(failure.resolve);
  return readable;
}
