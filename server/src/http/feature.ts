import { getHealth } from '@coached/domain/contract/health';
import { sql } from 'kysely';
import type { Feature } from '../feature.ts';
import { handlePublic } from './handler.ts';

export const http: Feature = {
  tables: { rateLimits: { holder: 'nobody' } },
  handlers: [
    handlePublic(getHealth, async (_, { services }) => {
      await sql`select 1`.execute(services.db);
      return { status: 'ok' } as const;
    }),
  ],
};
