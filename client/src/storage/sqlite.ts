import pLimit from 'p-limit';
import {
  type Operation,
  type Reader,
  SORT_END,
  type Storage,
  type StoredRecord,
} from './storage.ts';

/** The little of SQLite that is used, which expo-sqlite and node:sqlite both offer. */
export interface SqliteFile {
  run(statement: string, values?: (string | number)[]): Promise<StoredRecord[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
  delete(): Promise<void>;
}

const SET_UP = [
  // A phone's background read has a connection of its own, and the app may be opened meanwhile.
  'pragma busy_timeout = 5000',
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  `create table if not exists records (
    tbl text not null, id text not null, sort text not null, json text not null,
    primary key (tbl, id)
  )`,
  'create index if not exists sorted on records (tbl, sort, id)',
];

function readerOf(file: SqliteFile): Reader {
  const select = 'select id, sort, json from records where tbl = ?';
  return {
    get: async (table, id) => (await file.run(`${select} and id = ?`, [table, id]))[0],
    async list(table, { from = '', below = SORT_END, last = -1 } = {}) {
      const statement = `${select} and sort >= ? and sort < ? order by sort desc, id desc limit ?`;
      return (await file.run(statement, [table, from, below, last])).reverse();
    },
  };
}

function apply(file: SqliteFile, operation: Operation): Promise<unknown> {
  const { table } = operation;
  switch (operation.kind) {
    case 'put': {
      const { id, sort, json } = operation;
      return file.run('replace into records values (?, ?, ?, ?)', [table, id, sort, json]);
    }
    case 'delete':
      return file.run('delete from records where tbl = ? and id = ?', [table, operation.id]);
    case 'clear':
      return file.run('delete from records where tbl = ?', [table]);
  }
}

export async function openSqliteStorage(file: SqliteFile): Promise<Storage> {
  for (const statement of SET_UP) await file.run(statement);
  const reader = readerOf(file);
  // There is one connection, so transactions take turns.
  const inTurn = pLimit(1);

  function transaction<Result>(
    begin: 'begin' | 'begin immediate',
    work: () => Promise<Result>,
  ): Promise<Result> {
    return inTurn(async () => {
      await file.run(begin);
      try {
        const result = await work();
        await file.run('commit');
        return result;
      } finally {
        // Some failures, a full disk among them, have already rolled back.
        if (await file.isInTransaction()) await file.run('rollback');
      }
    });
  }

  return {
    read: (work) => transaction('begin', () => work(reader)),
    write: (plan) =>
      transaction('begin immediate', async () => {
        const operations = await plan(reader);
        for (const operation of operations) await apply(file, operation);
        return operations;
      }),
    close: () => inTurn(() => file.close()),
    erase: () => inTurn(() => file.close().then(() => file.delete())),
  };
}
