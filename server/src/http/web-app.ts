import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inviteManifestPath } from '@coached/domain/coaching/invite';
import { notFound, Refusal } from '@coached/domain/contract/problem';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Files whose names hold a hash of their content. */
const IMMUTABLE = /[.-][\da-f]{32}\./;

function isForScreen({ method, url, headers }: FastifyRequest): boolean {
  const wantsPage = method === 'GET' && headers.accept?.includes('text/html') === true;
  return wantsPage && !/^\/(api|\.well-known)\//.test(url);
}

/** Serves the exported app. Every screen has a URL, and each of them is answered with its page. */
export async function serveWebApp(http: FastifyInstance, root: string | null): Promise<void> {
  if (root) {
    await http.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const policy = IMMUTABLE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        void reply.header('cache-control', policy);
      },
    });
    http.get<{ Params: { code: string } }>(
      inviteManifestPath(':code'),
      async ({ params }, reply) => {
        const manifest: object = JSON.parse(
          await readFile(join(root, 'manifest.webmanifest'), 'utf8'),
        );
        // Not the invite's own address, which would open at every start for good.
        const start = `/?invite=${encodeURIComponent(params.code)}`;
        return reply.type('application/manifest+json').send({ ...manifest, start_url: start });
      },
    );
  }
  http.setNotFoundHandler((request, reply) => {
    if (root && isForScreen(request)) return reply.sendFile('index.html');
    throw new Refusal(notFound);
  });
}
