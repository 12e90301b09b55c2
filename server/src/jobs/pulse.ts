import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import type { Services } from '../services.ts';

const PULSE_MS = 5000;
const PRESUMED_DEAD_AFTER = '30 seconds';

/** Forgets the runners that have been silent for too long, and frees the jobs that they held. */
async function takeOver(db: Database, ended?: string): Promise<void> {
  await sql`
    with dead as (
      delete from job_runners
      where seen_at < now() - ${PRESUMED_DEAD_AFTER}::interval or id = ${ended ?? null}
      returning id
    )
    select graphile_worker.force_unlock_workers(array[id]) from dead`.execute(db);
}

/** By itself, graphile-worker leaves the jobs of a server that was killed locked for four hours. */
export async function keepPulse({ db, log }: Services, runnerId: string): Promise<AsyncDisposable> {
  const warn = (err: unknown): void => log.warn({ err }, 'A job runner missed its pulse');
  async function beat(): Promise<void> {
    await sql`
      insert into job_runners values (${runnerId}, now())
      on conflict (id) do update set seen_at = now()`.execute(db);
    await takeOver(db);
  }
  let beating = beat().catch(warn);
  await beating;
  const timer = setInterval(() => {
    beating = beat().catch(warn);
  }, PULSE_MS);
  return {
    async [Symbol.asyncDispose]() {
      clearInterval(timer);
      await beating;
      await takeOver(db, runnerId).catch(warn);
    },
  };
}
