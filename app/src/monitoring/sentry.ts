import type { MonitoringSettings } from '@coached/domain/monitoring/routes';
import { scrubbed } from '@coached/domain/monitoring/scrub';
import type { Instant } from '@coached/domain/time/instant';
import * as Sentry from '@sentry/react-native';

/** The others gather URLs, console lines and what was tapped. */
const INTEGRATIONS = new Set([
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'Dedupe',
  'Release',
  'SdkInfo',
  'RewriteFrames',
]);

export interface Monitor {
  identify(userId: string | undefined): void;
  report(error: unknown): void;
  /** Records something that began then and has just ended. */
  trace(name: string, startedAt: Instant): void;
}

/** Its library is large, so import it lazily. */
export function startSentry(settings: MonitoringSettings): Monitor {
  Sentry.init({
    ...settings,
    integrations: (all) => all.filter(({ name }) => INTEGRATIONS.has(name)),
    // A native crash is sent without passing through `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubbed,
    beforeSendTransaction: scrubbed,
  });
  return {
    identify: (id) => Sentry.setUser(id ? { id } : null),
    report: (error) => void Sentry.captureException(error),
    trace: (name, startedAt) =>
      Sentry.startInactiveSpan({ name, op: 'ui.load', startTime: new Date(startedAt) }).end(),
  };
}
