import { createHmac } from 'node:crypto';
import { Refusal, tooManyRequests } from '@coached/domain/contract/problem';
import { SECOND_MS } from '@coached/domain/time/instant';
import { memoize } from 'es-toolkit';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings.ts';

/** So each server can let an account overshoot by a hundredth. */
const BATCHES_PER_LIMIT = 100;

export interface Limit {
  name: string;
  tries: number;
  perSeconds: number;
}

/** Counts in PostgreSQL, so a limit holds across servers. Never call it inside a transaction. */
export interface Limiter {
  /** Takes one try, or throws a Refusal when none is left. */
  spend(limit: Limit, who: string): Promise<void>;
  /** The same for an account's calls of any kind, which reach the database only in batches. */
  spendCall(userId: string): Promise<void>;
  forgive(limit: Limit, who: string): Promise<void>;
}

function refuse(error: unknown): never {
  throw error instanceof RateLimiterRes ? new Refusal(tooManyRequests) : error;
}

export function createLimiter(pool: pg.Pool, { secret, callsPerMinute }: Settings): Limiter {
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
  const calls: Limit = { name: 'calls', tries: callsPerMinute, perSeconds: 60 };
  const callsHere = new RateLimiterMemory({ points: calls.tries, duration: calls.perSeconds });
  const batch = Math.ceil(calls.tries / BATCHES_PER_LIMIT);

  return {
    async spend(limit, who) {
      await counterOf(limit).consume(keyOf(who)).catch(refuse);
    },
    async spendCall(userId) {
      const { consumedPoints } = await callsHere.consume(userId).catch(refuse);
      if (consumedPoints % batch !== 0) return;
      const everywhere = await counterOf(calls).penalty(keyOf(userId), batch);
      if (everywhere.consumedPoints <= calls.tries) return;
      await callsHere.block(userId, Math.max(1, everywhere.msBeforeNext / SECOND_MS));
      refuse(everywhere);
    },
    async forgive(limit, who) {
      await counterOf(limit).delete(keyOf(who));
    },
  };
}
