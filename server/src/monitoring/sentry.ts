import type { MonitoringSettings } from '@coached/domain/monitoring/routes';
import { scrubbed } from '@coached/domain/monitoring/scrub';
import * as Sentry from '@sentry/node-core/light';

const FLUSH_MS = 2000;

export interface Monitor extends AsyncDisposable {
  report(error: unknown, userId: string | undefined): void;
  /** Records a request that has just ended. */
  trace(name: string, elapsedMs: number): void;
}

/** With none of Sentry's integrations, since they gather URLs, bodies, queries and variables. */
export function startSentry(settings: MonitoringSettings): Monitor {
  Sentry.init({
    ...settings,
    defaultIntegrations: false,
    beforeSend: scrubbed,
    beforeSendTransaction: scrubbed,
  });
  return {
    report: (error, id) => void Sentry.captureException(error, { user: { id } }),
    trace: (name, elapsedMs) =>
      Sentry.startInactiveSpan({
        name,
        op: 'http.server',
        startTime: new Date(performance.timeOrigin + performance.now() - elapsedMs),
      }).end(),
    async [Symbol.asyncDispose]() {
      await Sentry.close(FLUSH_MS);
    },
  };
}
