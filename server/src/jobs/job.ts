import { send } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';

/** Work done in the background. It may run more than once, and is tried again if it throws. */
export interface Job<Payload> {
  name: string;
  /** A cron expression in UTC, for a job that runs by itself. */
  schedule?: string;
  maxAttempts?: number;
  run(payload: Payload, services: Services): Promise<void>;
}

interface Timing {
  delayMs?: number;
  /** It takes the place of a waiting run of the same job with the same key. */
  key?: string;
}

/** Pass the transaction that causes the job, so that a rollback drops it. */
export async function enqueue<Payload extends object>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, key }: Timing = {},
): Promise<void> {
  await send(
    db,
    `select from graphile_worker.add_job(
      $1, $2, max_attempts => $3, run_at => now() + $4 * interval '1 millisecond', job_key => $5
    )`,
    [
      job.name,
      JSON.stringify(payload),
      job.maxAttempts,
      Math.max(0, delayMs),
      key && `${job.name} ${key}`,
    ],
  );
}
