import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Services } from '../services.ts';
import type { Job } from './job.ts';

const CONCURRENT_JOBS = 4;

export async function startJobs(
  jobs: readonly Job<never>[],
  pool: pg.Pool,
  services: Services,
): Promise<AsyncDisposable> {
  // `enqueue` checked the payload's type.
  const taskOf =
    (job: Job<never>): Task =>
    (payload) =>
      job.run(payload as never, services);
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Its own lines quote errors' messages, which can hold personal data.
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    services.log.error({ err: error, job: job.task_identifier }, 'A job failed');
  });
  return { [Symbol.asyncDispose]: () => runner.stop() };
}
