import type { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { type Signed, signedKey } from './signing.ts';

/** Takes PUTs to the signed paths under `base`. */
export async function mountUploads(
  app: FastifyInstance,
  services: Services,
  base: string,
  receive: (key: string, body: Readable, statedBytes: number) => Promise<void>,
): Promise<void> {
  await app.register(async (files) => {
    // The body stays a stream, whatever type it claims.
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', (_request, _body, done) => done(null));
    files.put<Signed>(`${base}*`, async (request) => {
      // Node reads no more of a body than its stated length.
      await receive(
        signedKey(services, 'PUT', request),
        request.raw,
        Number(request.headers['content-length']),
      );
      return {};
    });
  });
}
