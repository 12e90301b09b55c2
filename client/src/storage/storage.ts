export interface StoredRecord {
  id: string;
  /** Its place in its table. ASCII, so that every store orders it alike. */
  sort: string;
  json: string;
}

export interface Range {
  from?: string;
  below?: string;
  /** Only this many, from the high end. */
  last?: number;
}

export interface Reader {
  get(table: string, id: string): Promise<StoredRecord | undefined>;
  /** In rising order of `sort`. */
  list(table: string, range?: Range): Promise<StoredRecord[]>;
}

export type Operation =
  | ({ kind: 'put'; table: string } & StoredRecord)
  | { kind: 'delete'; table: string; id: string }
  | { kind: 'clear'; table: string };

/**
 * One account's durable data on one device. Inside `work` and `plan`, await only the reader:
 * IndexedDB ends a transaction that waits for anything else.
 */
export interface Storage {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Reads, then applies what `plan` returns, all or nothing. It resolves once that is on disk. */
  write(plan: (reader: Reader) => Promise<Operation[]>): Promise<Operation[]>;
  close(): Promise<void>;
  /** Closes it and deletes all of it. */
  erase(): Promise<void>;
}

/** Sorts after every key. */
export const SORT_END = '\u007f';
