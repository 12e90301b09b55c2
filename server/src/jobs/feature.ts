import { sql } from 'kysely';
import type { Feature } from '../feature.ts';
import type { Job } from './job.ts';

/** They stay for a week, for the operator to see. Their payloads can hold addresses. */
const forgetFailedJobs: Job<never> = {
  name: 'forget-failed-jobs',
  schedule: '50 3 * * *',
  async run(_, { db }) {
    await sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - interval '7 days'
      ))`.execute(db);
  },
};

export const jobs: Feature = {
  tables: { jobRunners: { holder: 'nobody' } },
  jobs: [forgetFailedJobs],
};
