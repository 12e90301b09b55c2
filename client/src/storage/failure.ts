import type { Reader } from './storage.ts';

/** The device's storage failed: it is full, say, or the browser took it away. */
export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super("The device's storage failed", { cause });
  }
}

function fail(cause: unknown): never {
  throw new StorageFailure(cause);
}

/** Runs a transaction, telling storage's own failures from what the work itself threw. */
export async function guarded<Result>(
  transact: (work: (reader: Reader) => Promise<Result>) => Promise<Result>,
  work: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  let working: Promise<Result> | undefined;
  try {
    return await transact((reader) => {
      working = work({
        get: (table, id) => reader.get(table, id).catch(fail),
        list: (table, range) => reader.list(table, range).catch(fail),
      });
      return working;
    });
  } catch (error) {
    await working;
    return fail(error);
  }
}
