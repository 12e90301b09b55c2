import { isPlainObject } from 'es-toolkit';
import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Monitor } from '../monitoring/sentry.ts';
import type { Settings } from '../settings.ts';

const ERROR_LEVEL = 50;

/**
 * Logs name a route's pattern and an error's origin, and no more: a URL can hold a code, and an
 * error's message or detail can quote a row.
 */
export const logSerializers = {
  req: (request: FastifyRequest): { method: string; route?: string } => ({
    method: request.method,
    route: request.routeOptions.url,
  }),
  err: (error: FastifyError): { type: string; message: string; stack: string } => ({
    type: error.name,
    message: [error.code, 'constraint' in error && error.constraint].filter(Boolean).join(' '),
    stack: error.stack?.match(/^ {4}at .*/gm)?.join('\n') ?? '',
  }),
};

export function routeName({ method, routeOptions }: FastifyRequest): string {
  return `${method} ${routeOptions.url ?? 'unknown'}`;
}

/** Whatever is logged as an error is also reported. */
export function loggerOptions(
  { logLevel }: Settings,
  monitor: Monitor | undefined,
): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    serializers: logSerializers,
    hooks: {
      logMethod(args, write, level) {
        const [details] = args;
        if (level >= ERROR_LEVEL && isPlainObject(details) && 'err' in details)
          monitor?.report(details.err, this.bindings().userId);
        write.apply(this, args);
      },
    },
  };
}

/** Only these lines name the caller's network address. A signed-in request's log names its user. */
export function logSecurityEvent(
  request: FastifyRequest,
  event: string,
  details?: { userId?: string; code?: string },
): void {
  request.log.info({ event, ip: request.ip, ...details }, 'Security event');
}
