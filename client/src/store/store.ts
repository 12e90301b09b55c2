import pLimit from 'p-limit';
import { guarded } from '../storage/failure.ts';
import {
  type Operation,
  type Range,
  type Reader,
  SORT_END,
  type Storage,
  type StoredRecord,
} from '../storage/storage.ts';
import { createView, type View } from './view.ts';

/** Reaches the account's other tabs. A phone has none. */
export interface Tabs {
  /** The operations go without their contents, which the others read from storage. */
  tell(operations: Operation[]): void;
  listen(listener: (operations: Operation[]) => void): void;
}

export interface Part {
  table: string;
  range?: Range;
}

/** Storage is the truth, and `view` follows it: nothing shows before it is stored. */
export interface Store {
  view: View;
  read: Storage['read'];
  write(plan: (reader: Reader) => Promise<Operation[]>): Promise<void>;
  /** Brings these parts into the view, and keeps them there up to date. */
  load(parts: readonly Part[]): Promise<void>;
  isLoaded(part: Part): boolean;
  /** Loads `count` more records from below those loaded, and tells whether any may be left. */
  loadEarlier(table: string, count: number): Promise<boolean>;
  loadOne(table: string, id: string): Promise<void>;
  /** Reads again what another tab wrote. */
  refresh(operations: readonly Operation[]): Promise<void>;
}

function puts(table: string, records: readonly StoredRecord[]): Operation[] {
  return records.map((record) => ({ kind: 'put', table, ...record }));
}

function covers(outer: Range, { from = '', below = SORT_END }: Range): boolean {
  return (outer.from ?? '') <= from && below <= (outer.below ?? SORT_END);
}

async function current(reader: Reader, table: string, id: string): Promise<Operation[]> {
  const record = await reader.get(table, id);
  return record ? puts(table, [record]) : [{ kind: 'delete', table, id }];
}

export function createDeviceStore(storage: Storage, tabs?: Tabs): Store {
  const view = createView();
  const loaded = new Map<string, Range[]>();
  const inTurn = pLimit(1);
  const rangesOf = (table: string): Range[] => loaded.get(table) ?? [];
  const isLoaded = ({ table, range = {} }: Part): boolean =>
    rangesOf(table).some((each) => covers(each, range));
  const read: Store['read'] = (work) => guarded((inner) => storage.read(inner), work);

  function isInView(operation: Operation): boolean {
    if (operation.kind === 'clear' || view.has(operation.table, operation.id)) return true;
    if (operation.kind === 'delete') return false;
    return isLoaded({
      table: operation.table,
      range: { from: operation.sort, below: operation.sort },
    });
  }

  function show(gather: (reader: Reader) => Promise<Operation[]>[]): Promise<void> {
    return inTurn(async () =>
      view.apply((await read((reader) => Promise.all(gather(reader)))).flat()),
    );
  }

  async function loadPart(reader: Reader, { table, range = {} }: Part): Promise<Operation[]> {
    const records = await reader.list(table, range);
    // A page that came back short reached the start of the table.
    const from = records.length === range.last ? records[0]?.sort : range.from;
    const reached = range.last === undefined ? range : { from };
    loaded.set(table, [...rangesOf(table).filter((each) => !covers(reached, each)), reached]);
    return puts(table, records);
  }

  return {
    view,
    read,
    isLoaded,
    write: (plan) =>
      inTurn(async () => {
        const operations = await guarded((inner) => storage.write(inner), plan);
        view.apply(operations.filter(isInView));
        tabs?.tell(operations.map((each) => (each.kind === 'put' ? { ...each, json: '' } : each)));
      }),
    load: (parts) =>
      show((reader) =>
        parts.filter((part) => !isLoaded(part)).map((part) => loadPart(reader, part)),
      ),
    async loadEarlier(table, count) {
      await show((reader) => {
        const newest = rangesOf(table).find(({ below }) => below === undefined);
        return [
          loadPart(reader, { table, range: { below: newest && (newest.from ?? ''), last: count } }),
        ];
      });
      return !isLoaded({ table });
    },
    loadOne: (table, id) => show((reader) => [current(reader, table, id)]),
    refresh: (operations) =>
      show((reader) =>
        operations.filter(isInView).map(async (operation) => {
          const { table } = operation;
          if (operation.kind !== 'clear') return current(reader, table, operation.id);
          const kept = await Promise.all(rangesOf(table).map((range) => reader.list(table, range)));
          return [operation, ...puts(table, kept.flat())];
        }),
      ),
  };
}
