import type { Files } from '@coached/client/media/files';

/** A device's media files, in memory. They outlive the clients opened on them. */
export function newFiles(send = fetch) {
  const blobs = new Map<string, Blob>();
  async function save(key: string, response: Response) {
    if (!response.ok) throw new Error(`The server answered ${response.status}`);
    const blob = await response.blob();
    blobs.set(key, blob);
    return blob.size;
  }
  const files: Files = {
    adopt: async (key, uri) => save(key, await fetch(uri)),
    download: async (key, url) => save(key, await send(url)),
    upload: (key, url, { signal }) => send(url, { method: 'PUT', body: blobs.get(key), signal }),
    uriOf: async (key) => (blobs.has(key) ? `device:${key}` : undefined),
    remove: async (key) => void blobs.delete(key),
    erase: async () => blobs.clear(),
  };
  return { ...files, keys: () => [...blobs.keys()] };
}
