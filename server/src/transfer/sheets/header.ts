import { deburr, words } from 'es-toolkit';
import { clipped } from '../files/clipped.ts';
import { unitNamed } from './unit-names.ts';

export interface SheetColumn {
  index: number;
  /** As the file writes it. */
  title: string;
  /** Its words run together in lower case, without accents or unit. */
  name: string;
  unit?: string;
}

export function columnNamed(title: string, index = 0): SheetColumn {
  const parts = words(deburr(title.normalize('NFKC').replace('%', ' percent ')).toLowerCase());
  const last = parts.at(-1) ?? '';
  const known = unitNamed(last);
  if (!known) return { index, title, name: parts.join('') };
  // Some files head a column with its unit alone.
  return { index, title, name: parts.slice(0, -1).join('') || known.measures, unit: last };
}

/** A table's header row. It remembers which columns were asked for. */
export class SheetHeader {
  readonly columns: SheetColumn[];
  readonly #taken = new Set<SheetColumn>();

  constructor(cells: readonly string[]) {
    this.columns = cells
      .slice(0, cells.findLastIndex(Boolean) + 1)
      .map((cell, index) => columnNamed(clipped(cell, 100), index));
  }

  has(...names: string[]): boolean {
    return names.every((wanted) => this.columns.some(({ name }) => name === wanted));
  }

  /** The columns that have any of these names, in the order of the names. */
  takeAll(...names: readonly string[]): SheetColumn[] {
    const found = names.flatMap((wanted) => this.columns.filter(({ name }) => name === wanted));
    for (const column of found) this.#taken.add(column);
    return found;
  }

  take(...names: readonly string[]): SheetColumn | undefined {
    return this.takeAll(...names)[0];
  }

  untaken(): SheetColumn[] {
    return this.columns.filter((column) => column.title && !this.#taken.has(column));
  }
}
