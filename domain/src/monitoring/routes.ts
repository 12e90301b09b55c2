import { decimal, type Infer, nothing, record, text } from '../contract/fields.ts';
import { definePublicRoute } from '../contract/route.ts';

const monitoring = record({ dsn: text(300), tracesSampleRate: decimal(0, 1) });

export type MonitoringSettings = Infer<typeof monitoring>;

export const getMonitoring = definePublicRoute({
  summary: 'Say where the app reports crashes and traces, if anywhere',
  method: 'GET',
  path: '/api/monitoring',
  input: nothing,
  output: record({ sentry: monitoring.nullable() }),
});
