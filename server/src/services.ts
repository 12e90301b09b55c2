import type { Clock } from '@coached/domain/time/instant';
import type { FastifyBaseLogger } from 'fastify';
import type { i18n } from 'i18next';
import type { Database } from './database/schema.ts';
import type { Feature } from './feature.ts';
import type { Limiter } from './http/limiter.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './notifications/sender.ts';
import type { Settings } from './settings.ts';
import type { Signals } from './sync/signals.ts';
import type { Effects } from './sync/writer.ts';

/** What routes and jobs work with. One server makes one of these. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  t: i18n['t'];
  db: Database;
  features: readonly Feature[];
  effects: Effects;
  signals: Signals;
  mailer: Mailer;
  pushSender: PushSender;
  limiter: Limiter;
}
