import { createHmac } from 'node:crypto';
import { Refusal, tooManyRequests } from '@coached/domain/contract/problem';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface Limit {
  name: string;
  tries: number;
  perSeconds: number;
}

/** Counts in PostgreSQL, so a limit holds across servers. Never call it inside a transaction. */
export interface Limiter {
  /** Takes one try, or throws a Refusal when none is left. */
  spend(limit: Limit, who: string): Promise<void>;
  forgive(limit: Limit, who: string): Promise<void>;
}

export function createLimiter(pool: pg.Pool, secret: string): Limiter {
  const counterOf = memoize(
    (limit: Limit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.tries,
        duration: limit.perSeconds,
      }),
  );
  const keyOf = (who: string): string => createHmac('sha256', secret).update(who).digest('hex');

  return {
    async spend(limit, who) {
      try {
        await counterOf(limit).consume(keyOf(who));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new Refusal(tooManyRequests) : error;
      }
    },
    async forgive(limit, who) {
      await counterOf(limit).delete(keyOf(who));
    },
  };
}
