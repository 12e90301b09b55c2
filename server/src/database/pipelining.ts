import type pg from 'pg';

/** Begins a statement whose result nobody reads. */
export const UNREAD = '-- unread\n';

type Outcome = Pick<pg.QueryResult, 'rows'> | undefined;

/**
 * A trip to PostgreSQL costs more than most statements do. So inside a transaction, `begin` and the
 * unread statements wait to travel with the next one, which fails if they do.
 */
export function pipelining(client: pg.PoolClient): (statement: pg.QueryConfig) => Promise<Outcome> {
  const waiting: pg.QueryConfig[] = [];
  let isInTransaction = false;

  return async (statement) => {
    const { text } = statement;
    isInTransaction =
      text === 'begin' || (isInTransaction && text !== 'commit' && text !== 'rollback');
    if (text === 'rollback') waiting.length = 0;
    waiting.push(statement);
    if (text === 'begin' || (isInTransaction && text.startsWith(UNREAD))) return { rows: [] };

    const { stream } = client.connection;
    stream.cork();
    const outcomes = waiting.splice(0).map((each) => client.query(each));
    stream.uncork();
    return (await Promise.all(outcomes)).at(-1);
  };
}
