import type { Files, Transfer } from '@coached/client/media/files';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export async function putFile(
  url: string,
  file: File,
  { signal, onProgress }: Transfer,
): Promise<Response> {
  const { body, status, headers } = await file.upload(url, {
    httpMethod: 'PUT',
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return new Response(body, { status, headers });
}

export function openFiles(userId: string): Files {
  // Not the cache directory, which the system may empty while an upload is waiting.
  const folder = new Directory(Paths.document, `media-${userId}`);
  // iOS plays no video without an extension, while images are known by their bytes.
  const fileOf = (key: string): File =>
    new File(folder, `${key.replace('/', '-')}${key.includes('.') ? '' : '.mp4'}`);

  /** Fills a file elsewhere and then moves it in, so that half of one is never found. */
  async function save(key: string, fill: (draft: File) => Promise<unknown>): Promise<number> {
    const draft = new File(Paths.cache, randomUUID());
    await fill(draft);
    folder.create({ idempotent: true });
    await draft.move(fileOf(key), { overwrite: true });
    return fileOf(key).size;
  }

  return {
    adopt: (key, uri) => save(key, (draft) => new File(uri).copy(draft)),
    download: (key, url) => save(key, (draft) => File.downloadFileAsync(url, draft)),
    upload: (key, url, sending) => putFile(url, fileOf(key), sending),
    uriOf: async (key) => (fileOf(key).exists ? fileOf(key).uri : undefined),
    async remove(key) {
      if (fileOf(key).exists) fileOf(key).delete();
    },
    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}
