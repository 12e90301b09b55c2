import type { Files, Transfer } from '@coached/client/media/files';

/** fetch reports no progress of an upload. */
export function put(
  url: string,
  body: Blob | undefined,
  { signal, onProgress }: Transfer,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    signal.addEventListener('abort', () => request.abort());
    request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(loaded / total));
    request.addEventListener('loadend', () => {
      const { status, responseText } = request;
      const headers = { 'content-type': request.getResponseHeader('content-type') ?? '' };
      if (status === 0) reject(new Error('The upload was cut off'));
      else resolve(new Response(responseText || null, { status, headers }));
    });
    request.open('PUT', url);
    request.send(body);
  });
}

/** The files are in the Cache API, which streams them to and from the disk. */
export function openFiles(userId: string): Files {
  const cacheName = `coached-media-${userId}`;
  const uris = new Map<string, string>();
  const read = async (key: string): Promise<Blob | undefined> =>
    (await caches.match(`/${key}`, { cacheName }))?.blob();

  async function save(key: string, url: string): Promise<number> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`The file's address answered ${response.status}`);
    await (await caches.open(cacheName)).put(`/${key}`, new Response(response.body, response));
    return (await read(key))?.size ?? 0;
  }

  return {
    adopt: save,
    download: save,
    upload: async (key, url, transfer) => put(url, await read(key), transfer),
    async uriOf(key) {
      // Without HTTPS there is no cache, and files are read from the server.
      const blob = !uris.has(key) && isSecureContext && (await read(key));
      if (blob) uris.set(key, URL.createObjectURL(blob));
      return uris.get(key);
    },
    async remove(key) {
      URL.revokeObjectURL(uris.get(key) ?? '');
      uris.delete(key);
      await (await caches.open(cacheName)).delete(`/${key}`);
    },
    async erase() {
      for (const uri of uris.values()) URL.revokeObjectURL(uri);
      if (isSecureContext) await caches.delete(cacheName);
    },
  };
}
