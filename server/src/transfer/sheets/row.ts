import type { SkipReason } from '@coached/domain/transfer/preview';
import type { Findings } from '../findings/findings.ts';
import type { Place } from '../findings/place.ts';
import type { WrittenMoment } from './dates.ts';
import { columnNamed, type SheetColumn } from './header.ts';
import { parseLength, parseNumber } from './numbers.ts';
import { converted, type Measured, unitNamed } from './unit-names.ts';

const NO_VALUE = /^([-–—]+|#?n\/?a|null|none|nan)?$/i;
const LONGEST_NUMBER = 40;

/** A cell that cannot be read. */
class BadCell extends Error {
  readonly reason: SkipReason;
  readonly column: SheetColumn | undefined;

  constructor(reason: SkipReason, column?: SheetColumn) {
    super(reason);
    this.reason = reason;
    this.column = column;
  }
}

export interface RowContext {
  findings: Findings;
  momentOf(written: string): WrittenMoment | undefined;
}

type Cell = SheetColumn | undefined;

/** One row of a table. A column that the table lacks reads as blank. */
export class SheetRow {
  readonly place: Place;
  readonly #cells: readonly string[];
  readonly #context: RowContext;

  constructor(cells: readonly string[], place: Place, context: RowContext) {
    this.place = place;
    this.#cells = cells;
    this.#context = context;
  }

  skip(reason: SkipReason, column?: SheetColumn): void {
    this.#context.findings.skip(this.place, reason, column?.title.toLowerCase());
  }

  /** Runs `read`, and reports the cell that stops it, if one does. */
  attempt(read: () => void): void {
    try {
      read();
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      this.skip(error.reason, error.column);
    }
  }

  text(column: Cell): string {
    return (column && this.#cells[column.index]) ?? '';
  }

  /** For a table with no headings: the first column whose cell passes a test. */
  columnWhere(test: (cell: string) => boolean): Cell {
    const index = this.#cells.findIndex(test);
    return index === -1 ? undefined : columnNamed('', index);
  }

  /** Some apps write a line break as `\n`. */
  note(column: Cell): string {
    return this.text(column).replaceAll('\\n', '\n');
  }

  moment(column: Cell, timeColumn?: Cell): WrittenMoment {
    const moment = this.#context.momentOf(
      timeColumn ? `${this.text(column)} ${this.text(timeColumn)}` : this.text(column),
    );
    if (!moment) throw new BadCell('date', column);
    if (moment.date > this.#context.findings.lastDay) throw new BadCell('future', column);
    return moment;
  }

  /** Undefined for a blank and for 0, which is how most apps say that there is nothing. */
  number(column: Cell, { isWhole = false } = {}): number | undefined {
    return this.#numberAndUnit(column, isWhole)?.value;
  }

  seconds(column: Cell): number | undefined {
    const spelt = parseLength(this.text(column));
    if (Number.isNaN(spelt)) throw new BadCell('number', column);
    return (spelt ?? this.number(column)) || undefined;
  }

  /** In the stored unit. Its own is in the cell, in `stated`, or in the header, or else is asked for. */
  amount(column: Cell, measured: Measured, stated = ''): number | undefined {
    const found = this.#numberAndUnit(column, false);
    if (!found) return undefined;
    const unit =
      found.unit || stated || column?.unit || this.#context.findings.doubts.ask(`${measured}Unit`);
    const amount = converted(found.value, unit, measured);
    if (amount === undefined) throw new BadCell('unit', column);
    return amount;
  }

  /** A distance whose unit is in doubt. It is left out unless the user says. */
  doubtfulMeters(column: Cell): number | undefined {
    if (!this.number(column)) return undefined;
    const unit = this.#context.findings.doubts.offer('distanceUnit');
    if (!unit) this.skip('distanceUnit', column);
    return unit && this.amount(column, 'distance', unit);
  }

  #numberAndUnit(column: Cell, isWhole: boolean): { value: number; unit: string } | undefined {
    const written = this.text(column).normalize('NFKC');
    if (NO_VALUE.test(written)) return undefined;
    if (written.length > LONGEST_NUMBER) throw new BadCell('number', column);
    const [, digits = '', unit = ''] = /^'?(.*\d)\s*([a-z%]*)\.?$/i.exec(written) ?? [];
    const value = parseNumber(digits, this.#context.findings.doubts, isWhole);
    if (!Number.isFinite(value) || (unit && !unitNamed(unit))) throw new BadCell('number', column);
    return value === 0 ? undefined : { value, unit };
  }
}
