import { EventEmitter, once } from 'node:events';
import { partition } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import pRetry from 'p-retry';
import type pg from 'pg';
import type { Feature } from '../feature.ts';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';
import { keepPulse } from './pulse.ts';

const JOBS_AT_ONCE = 4;

function optionsFor(jobs: readonly Job<never>[], services: Services): RunnerOptions {
  // `enqueue` checked the payload's type.
  const taskOf =
    (job: Job<never>): Task =>
    (payload) =>
      job.run(payload as never, services);
  return {
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    pollInterval: 300,
    preset: {
      worker: {
        // Without the delay, every runner of every server would ask for each new job, due or not.
        // One that is added during the delay waits for the next poll.
        localQueue: {
          size: JOBS_AT_ONCE,
          ttl: 2000,
          refetchDelay: { durationMs: 100, maxAbortThreshold: Infinity },
        },
        // Unbatched, a job's outcome that cannot be stored is an unhandled rejection, which ends the server.
        completeJobBatchDelay: 20,
        failJobBatchDelay: 0,
      },
    },
    // Its own lines quote errors' messages, which can hold personal data.
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  };
}

/** A runner stops for good if it loses the database in mid-job, so another then takes its place. */
async function keepRunning(
  features: readonly Feature[],
  pgPool: pg.Pool,
  services: Services,
): Promise<AsyncDisposable> {
  const options = optionsFor(
    features.flatMap(({ jobs = [] }) => jobs),
    services,
  );
  const stop = new AbortController();
  const stopping = once(stop.signal, 'abort');
  const started = Promise.withResolvers<void>();

  async function runUntilEnded(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    const runnerId = Promise.withResolvers<string>();
    events.on('pool:create', ({ workerPool }) => runnerId.resolve(workerPool.id));
    events.on('job:error', ({ job, error }) => {
      services.log.error({ err: error, job: job.task_identifier }, 'A job failed');
    });
    const runner = await run({ ...options, pgPool, events });
    await using _pulse = await keepPulse(services, await runnerId.promise);
    started.resolve();
    await Promise.race([runner.promise, stopping]);
    // It rejects if the runner has stopped by itself.
    await runner.stop();
  }

  const ended = pRetry(runUntilEnded, {
    retries: Infinity,
    factor: 1,
    signal: stop.signal,
    onFailedAttempt({ error: err }) {
      started.reject(err);
      if (!stop.signal.aborted) services.log.warn({ err }, 'Starting a job runner again');
    },
  }).catch(() => {});
  await started.promise.catch((error: unknown) => {
    stop.abort();
    throw error;
  });
  return {
    async [Symbol.asyncDispose]() {
      stop.abort();
      await ended;
    },
  };
}

/** Disposing of it takes no more jobs, and waits for those under way. */
export async function startJobs(pool: pg.Pool, services: Services): Promise<AsyncDisposable> {
  await using runners = new AsyncDisposableStack();
  for (const features of partition(services.features, ({ hasSlowJobs = false }) => hasSlowJobs))
    runners.use(await keepRunning(features, pool, services));
  return runners.move();
}
