import { createTranslator } from '@coached/domain/strings/translator';
import type { Clock } from '@coached/domain/time/instant';
import type { FastifyInstance } from 'fastify';
import { connectDatabase } from './database/connect.ts';
import { migrate } from './database/migrate.ts';
import { effectsOf } from './feature.ts';
import { features } from './features.ts';
import { createHttp } from './http/create.ts';
import { createLimiter } from './http/limiter.ts';
import { mountHandler } from './http/router.ts';
import { serveWebApp } from './http/web-app.ts';
import { startJobs } from './jobs/runner.ts';
import { loadLibrary } from './library/load.ts';
import { createMailer } from './mail/mailer.ts';
import type { PushSender } from './notifications/sender.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import { connectSignals } from './sync/signals.ts';

export interface ServerParts {
  settings: Settings;
  clock: Clock;
  pushSender: PushSender;
}

export interface Server {
  /** Not yet listening, so that an entry point can add to it. Closing it stops everything. */
  http: FastifyInstance;
  services: Services;
}

/** Brings the database up to date, starts the job runner, and mounts every feature. */
export async function createServer(parts: ServerParts): Promise<Server> {
  const { settings } = parts;
  // It does not know a reader's locale, and anyone can read a 24-hour clock.
  const { t } = createTranslator('en-GB');

  await using starting = new AsyncDisposableStack();
  const monitor = settings.sentry
    ? starting.use((await import('./monitoring/sentry.ts')).startSentry(settings.sentry))
    : undefined;
  const http = await createHttp(settings, t, monitor);
  const { db, pool } = starting.use(connectDatabase(settings.databaseUrl, http.log));
  await migrate(db);
  const services: Services = {
    ...parts,
    log: http.log,
    t,
    db,
    features,
    effects: effectsOf(features),
    signals: starting.use(await connectSignals(pool, http.log)),
    mailer: createMailer(settings),
    limiter: createLimiter(pool, settings),
  };
  await loadLibrary(services);
  starting.use(await startJobs(pool, services));

  for (const feature of features) {
    for (const handler of feature.handlers ?? []) mountHandler(http, handler, services);
    await feature.mount?.(http, services);
  }
  await serveWebApp(http, settings.webRoot);

  const running = starting.move();
  http.addHook('onClose', () => running.disposeAsync());
  return { http, services };
}
