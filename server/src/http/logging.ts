import type { FastifyError, FastifyRequest } from 'fastify';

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
