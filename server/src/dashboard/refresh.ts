import { query } from '../database/query.ts';
import type { Job } from '../jobs/job.ts';
import { dashboardClients } from './clients.ts';

/** Up to this many lines are worked out in the time that a request may take. */
const QUICK_CLIENTS = 50;

/** Every line lapses at its client's midnight, and a large practice would otherwise wait each morning. */
export const refreshDashboards: Job<object> = {
  name: 'refresh-dashboards',
  schedule: '1 * * * *',
  async run(_, services) {
    const coaches = await query<{ id: string }>(
      services.db,
      'select coach_id as id from coach_links where ended_at is null group by 1 having count(*) > $1',
      [QUICK_CLIENTS],
    );
    for (const { id } of coaches) await dashboardClients(services, id);
  },
};
