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
  }
  http.setNotFoundHandler((request, reply) => {
    if (root && isForScreen(request)) return reply.sendFile('index.html');
    throw new Refusal(notFound);
  });
}
