import type { Clock } from '@coached/domain/time/instant';
import Fastify from 'fastify';
import { sql } from 'kysely';
import { connectDatabase } from '../database/connect.ts';
import { effectsOf } from '../feature.ts';
import { features } from '../features.ts';
import { logSerializers } from '../http/logging.ts';
import type { Services } from '../services.ts';
import type { Settings, StorageSettings } from '../settings.ts';
import { exitWithAdvice } from '../start-up-advice.ts';
import type { WriterServices } from '../sync/writer.ts';

/** What an operator's command works with. It runs no jobs. */
export interface AdminServices<Known = Settings>
  extends WriterServices, Pick<Services, 'features'>, AsyncDisposable {
  settings: Known;
}

export async function connectAdmin<Known extends StorageSettings>(
  settings: Known,
  clock: Clock,
): Promise<AdminServices<Known>> {
  const { log } = Fastify({
    logger: { level: 'warn', serializers: logSerializers, stream: process.stderr },
  });
  const connection = connectDatabase(settings.databaseUrl, log);
  await sql`select`
    .execute(connection.db)
    .catch((error: unknown) => exitWithAdvice(error, { ...settings, port: 0 }));
  return { ...connection, clock, log, settings, features, effects: effectsOf(features) };
}
