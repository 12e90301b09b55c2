import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@coached/domain/time/instant';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { i18n } from 'i18next';
import type { Monitor } from '../monitoring/sentry.ts';
import type { Settings } from '../settings.ts';
import { addHeaders } from './headers.ts';
import { loggerOptions, routeName } from './logging.ts';
import { serveOpenApi } from './openapi.ts';
import { problemSender } from './problems.ts';
import { acceptSockets } from './sockets.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_PATH_PART_LENGTH = 800;
const MAX_SILENCE_MS = 2 * MINUTE_MS;
/** Enough for the largest video on a poor connection. */
const MAX_REQUEST_MS = 3 * HOUR_MS;

/** Node closes the connections that are idle when it is told to stop, and none that fall idle later. */
function hangUpWhileClosing(http: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  http.addHook('preClose', async () => {
    timer = setInterval(() => http.server.closeIdleConnections(), 100);
  });
  http.addHook('onClose', async () => clearInterval(timer));
}

export async function createHttp(
  settings: Settings,
  t: i18n['t'],
  monitor: Monitor | undefined,
): Promise<FastifyInstance> {
  const sendProblem = problemSender(t);
  const http = Fastify({
    logger: loggerOptions(settings, monitor),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: MAX_SILENCE_MS,
    requestTimeout: MAX_REQUEST_MS,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH },
    frameworkErrors: sendProblem,
  });
  http.server.maxConnections = settings.maxConnections;
  hangUpWhileClosing(http);
  http.setErrorHandler(sendProblem);
  http.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, responseTime: reply.elapsedTime }, 'Answered');
    monitor?.trace(routeName(request), reply.elapsedTime);
    done();
  });
  // Another site's form can post plain text without asking first, but not JSON.
  http.removeContentTypeParser('text/plain');
  addHeaders(http, settings);
  await http.register(cookie);
  await http.register(compress, { encodings: ['zstd', 'gzip'], globalDecompression: false });
  await acceptSockets(http);
  await serveOpenApi(http);
  return http;
}
