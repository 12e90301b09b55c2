import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { i18n } from 'i18next';
import type { Monitor } from '../monitoring/sentry.ts';
import type { Settings } from '../settings.ts';
import { loggerOptions, routeName } from './logging.ts';
import { serveOpenApi } from './openapi.ts';
import { problemSender } from './problems.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 4096;
const MAX_PATH_PART_LENGTH = 800;

export async function createHttp(
  settings: Settings,
  t: i18n['t'],
  monitor: Monitor | undefined,
): Promise<FastifyInstance> {
  const sendProblem = problemSender(t);
  const http = Fastify({
    logger: loggerOptions(settings, monitor),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH },
    frameworkErrors: sendProblem,
  });
  http.setErrorHandler(sendProblem);
  if (monitor)
    http.addHook('onResponse', async (request, reply) =>
      monitor.trace(routeName(request), reply.elapsedTime),
    );
  // Another site's form can post plain text without asking first, but not JSON.
  http.removeContentTypeParser('text/plain');
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        // Files that are kept on the device are read through blob: URLs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: [
          "'self'",
          'blob:',
          settings.publicUrl.replace(/^http/, 'ws'),
          ...(settings.sentry ? [new URL(settings.sentry.dsn).origin] : []),
        ],
      },
    },
  });
  await http.register(cookie);
  await http.register(compress, { encodings: ['zstd', 'gzip'], globalDecompression: false });
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await serveOpenApi(http);
  return http;
}
