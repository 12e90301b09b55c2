import type { Operation, Range, Reader } from '../storage/storage.ts';
import type { View } from './view.ts';

/** A typed handle on one table of the device's storage. */
export interface Table<Value> {
  name: string;
  get(reader: Reader, id: string): Promise<Value | undefined>;
  list(reader: Reader, range?: Range): Promise<Value[]>;
  one(view: View, id: string): Value | undefined;
  all(view: View): readonly Value[];
  put(id: string, value: Value): Operation;
  delete(id: string): Operation;
  clear(): Operation;
}

export function defineTable<Value>(
  name: string,
  sortOf: (value: Value) => string = () => '',
): Table<Value> {
  const parse = ({ json }: { json: string }): Value => JSON.parse(json);
  return {
    name,
    async get(reader, id) {
      const record = await reader.get(name, id);
      return record && parse(record);
    },
    list: async (reader, range) => (await reader.list(name, range)).map(parse),
    one: (view, id) => view.value(name, id),
    all: (view) => view.values(name),
    put: (id, value) => ({
      kind: 'put',
      table: name,
      id,
      sort: sortOf(value),
      json: JSON.stringify(value),
    }),
    delete: (id) => ({ kind: 'delete', table: name, id }),
    clear: () => ({ kind: 'clear', table: name }),
  };
}
