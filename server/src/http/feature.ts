import { getHealth } from '@coached/domain/contract/health';
import { notReady, Refusal } from '@coached/domain/contract/problem';
import { sql } from 'kysely';
import type { Feature } from '../feature.ts';
import { handlePublic } from './handler.ts';

export const http: Feature = {
  tables: { rateLimits: { holder: 'nobody' } },
  handlers: [
    handlePublic(getHealth, async (_, { services }) => {
      await sql`select 1`.execute(services.db).catch(() => {
        throw new Refusal(notReady);
      });
      return { status: 'ok' } as const;
    }),
  ],
};
