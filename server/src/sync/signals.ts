import { EventEmitter, once } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import pRetry from 'p-retry';
import pg from 'pg';
import { type Signal, SIGNAL_CHANNEL } from './announce.ts';

/** 'gap' means that this server could not listen for a while, and may have missed some. */
export type SignalListener = (signal: Signal | 'gap') => void;

export interface Signals extends AsyncDisposable {
  /** Returns the function that stops listening. */
  listen(userId: string, listener: SignalListener): () => void;
  listenerCount(userId: string): number;
}

/** Receives every server's signals on a connection of its own, which it keeps alive. */
export async function connectSignals(pool: pg.Pool, log: FastifyBaseLogger): Promise<Signals> {
  const users = new EventEmitter().setMaxListeners(0);
  const stop = new AbortController();
  const listening = Promise.withResolvers<void>();

  async function listenUntilLost(): Promise<never> {
    const { connectionString } = pool.options;
    const client = new pg.Client({ connectionString, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for changes'));
    client.on('notification', ({ payload = '' }) => {
      const signal: Signal = JSON.parse(payload);
      users.emit(signal.userId, signal);
    });
    try {
      await client.connect();
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      listening.resolve();
      for (const userId of users.eventNames()) users.emit(userId, 'gap');
      await once(client, 'end', { signal: stop.signal });
      throw new Error('The connection ended');
    } finally {
      await client.end();
    }
  }

  const stopped = pRetry(listenUntilLost, {
    retries: Infinity,
    minTimeout: 100,
    maxTimeout: 2000,
    randomize: true,
    signal: stop.signal,
  }).catch(() => {});
  await listening.promise;

  return {
    listenerCount: (userId) => users.listenerCount(userId),
    listen(userId, listener) {
      users.on(userId, listener);
      return () => users.off(userId, listener);
    },
    async [Symbol.asyncDispose]() {
      stop.abort();
      await stopped;
    },
  };
}
