import { Refusal, updateRequired } from '@coached/domain/contract/problem';
import type { Store } from '../store/store.ts';
import { defineTable } from '../store/table.ts';
import type { Operation, Reader } from './storage.ts';

/** Reads a store of one version, and gives what makes it the next. */
export type Upgrade = (reader: Reader) => Promise<Operation[]>;

/** Add one whenever the form of a released record changes. The first leads from version 1 to 2. */
const UPGRADES: Upgrade[] = [];

const format = defineTable<number>('format');

/** Brings the records up to this app's version, a transaction a step. A later app's are left alone. */
export async function upgradeStore(store: Store, upgrades = UPGRADES): Promise<void> {
  const latest = upgrades.length + 1;
  let version = await store.read((reader) => format.get(reader, 'version'));
  while (version !== latest) {
    await store.write(async (reader) => {
      // Another tab may have taken this step meanwhile.
      const stored = await format.get(reader, 'version');
      version = stored === undefined ? latest : Math.min(stored + 1, latest);
      if (stored === undefined) return [format.put('version', latest)];
      if (stored > latest) throw new Refusal(updateRequired);
      return [...((await upgrades[stored - 1]?.(reader)) ?? []), format.put('version', version)];
    });
  }
}
