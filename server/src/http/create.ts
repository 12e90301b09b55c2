import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { i18n } from 'i18next';
import type { Settings } from '../settings.ts';
import { logSerializers } from './logging.ts';
import { serveOpenApi } from './openapi.ts';
import { problemSender } from './problems.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 4096;
const MAX_PATH_PART_LENGTH = 800;

export async function createHttp(settings: Settings, t: i18n['t']): Promise<FastifyInstance> {
  const sendProblem = problemSender(t);
  const http = Fastify({
    logger: { level: settings.logLevel, serializers: logSerializers },
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH },
    frameworkErrors: sendProblem,
  });
  http.setErrorHandler(sendProblem);
  // Another site's form can post plain text without asking first, but not JSON.
  http.removeContentTypeParser('text/plain');
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // Files that are kept on the device are read through blob: URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', settings.publicUrl.replace(/^http/, 'ws')],
      },
    },
  });
  await http.register(cookie);
  await http.register(compress, { encodings: ['zstd', 'gzip'], globalDecompression: false });
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await serveOpenApi(http);
  return http;
}
