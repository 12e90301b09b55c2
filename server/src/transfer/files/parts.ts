import { createReadStream, openAsBlob } from 'node:fs';
import { Refusal } from '@coached/domain/contract/problem';
import {
  fileTooLarge,
  MAX_IMPORT_BYTES,
  MAX_ZIP_ENTRIES,
  tooManyEntries,
} from '@coached/domain/transfer/limits';
import { damagedFile } from '@coached/domain/transfer/problems';
import { BlobReader, configure, type FileEntry, ZipReader } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';
import { clipped } from './clipped.ts';

// Larger chunks become strings that V8 collects late.
configure({ chunkSize: 32 * 1024 });

/** A file, or one of the files in a zip. */
export interface FilePart {
  /** Its path in the zip. */
  name?: string;
  bytes: number;
  chunks(): AsyncIterable<Uint8Array>;
}

function refuseDamaged(): never {
  throw new Refusal(damagedFile);
}

/** zip.js stops at an entry that unpacks to more than it states. */
async function* unpack(entry: FileEntry): AsyncIterable<Uint8Array> {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  entry
    .getData(writable, { checkCrc32: true, preventClose: true, useWebWorkers: false })
    .then(
      () => writable.close(),
      () => writable.abort(),
    )
    // The reader has gone, having seen enough.
    .catch(() => {});
  try {
    yield* readable;
  } catch {
    refuseDamaged();
  }
}

/** Opens a file that may be a zip, and refuses one that is past the limits before unpacking any of it. */
export async function partsOfFile(path: string): Promise<FilePart[]> {
  const blob = await openAsBlob(path);
  if (blob.size > MAX_IMPORT_BYTES) throw new Refusal(fileTooLarge);
  if ((await blob.slice(0, 4).text()) !== 'PK\u0003\u0004')
    return [{ bytes: blob.size, chunks: () => createReadStream(path) }];

  const parts: FilePart[] = [];
  const listing = new ZipReader(new BlobReader(blob)).getEntriesGenerator();
  for (let seen = 0; seen <= MAX_ZIP_ENTRIES; seen += 1) {
    const { done, value: entry } = await listing.next().catch(refuseDamaged);
    if (done) {
      if (sumBy(parts, ({ bytes }) => bytes) > MAX_IMPORT_BYTES) throw new Refusal(fileTooLarge);
      return parts;
    }
    if (!entry.directory)
      parts.push({
        name: clipped(entry.filename, 300),
        bytes: entry.uncompressedSize,
        chunks: () => unpack(entry),
      });
  }
  throw new Refusal(tooManyEntries);
}

/** The same parts, telling what share of them all has been read. */
export function withProgress<Part extends FilePart>(
  parts: readonly Part[],
  onProgress: (share: number) => void,
): Part[] {
  const total = sumBy(parts, ({ bytes }) => bytes);
  let read = 0;
  return parts.map((part) => ({
    ...part,
    async *chunks() {
      for await (const bytes of part.chunks()) {
        read += bytes.length;
        onProgress(read / total);
        yield bytes;
      }
    },
  }));
}
