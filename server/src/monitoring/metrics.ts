import { noAccess, Refusal } from '@coached/domain/contract/problem';
import { SECOND_MS } from '@coached/domain/time/instant';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { routeName } from '../http/logging.ts';
import { isSameSecret } from '../http/secret.ts';
import type { Services } from '../services.ts';

/** Prometheus metrics, for whoever has the operator's token. With no token there are none. */
export function mountMetrics(
  http: FastifyInstance,
  { db, settings: { metricsToken } }: Services,
): void {
  if (!metricsToken) return;
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'coached_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers,
  });
  const sockets = new Gauge({ name: 'coached_sockets', help: 'Open sockets', registers });
  const jobs = new Gauge({
    name: 'coached_jobs',
    help: 'Background jobs',
    labelNames: ['state'],
    registers,
  });

  http.addHook('onResponse', async (request, reply) => {
    requests.observe(
      { route: routeName(request), status: reply.statusCode },
      reply.elapsedTime / SECOND_MS,
    );
  });

  http.get('/api/metrics', async (request, reply) => {
    if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${metricsToken}`))
      throw new Refusal(noAccess);
    const {
      rows: [counts],
    } = await sql<Record<string, number>>`
      select count(*) filter (where run_at < now() and attempts = 0) as due,
        count(*) filter (where last_error is not null) as failing
      from graphile_worker.jobs`.execute(db);
    for (const [state, count] of Object.entries(counts ?? {})) jobs.set({ state }, count);
    sockets.set(http.websocketServer.clients.size);
    return reply.type(register.contentType).send(await register.metrics());
  });
}
