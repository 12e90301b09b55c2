import { mock } from 'node:test';
import { connectDatabase } from '@coached/server/database/connect';
import { createHttp } from '@coached/server/http/create';
import { mountHandler } from '@coached/server/http/router';
import type pg from 'pg';
import type { Host } from './people.ts';

/** Serves a server's routes at another address, and notes each SQL statement that they run. */
export async function watchRoutes({ services }: Pick<Host, 'services'>) {
  const stack = new AsyncDisposableStack();
  const { db, pool } = stack.use(connectDatabase(services.settings.databaseUrl, services.log));
  const statements: pg.QueryConfig[] = [];
  pool.on('connect', (client) => {
    const run = client.query.bind(client);
    mock.method(client, 'query', (statement: pg.QueryConfig) => {
      statements.push(statement);
      return run(statement);
    });
  });
  const http = stack.use(await createHttp(services.settings, services.t, undefined));
  for (const handler of services.features.flatMap(({ handlers = [] }) => handlers))
    mountHandler(http, handler, { ...services, db });
  return Object.assign(stack, { url: await http.listen(), statements });
}
