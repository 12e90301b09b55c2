import { Refusal } from '@coached/domain/contract/problem';
import { damagedAt } from '@coached/domain/transfer/problems';
import { memoize } from 'es-toolkit';
import type { FilePart } from '../files/parts.ts';
import type { FileFormat, Findings } from '../findings/findings.ts';
import { TABLE_FORMATS } from '../formats/table-formats.ts';
import { parseMoment } from './dates.ts';
import type { TableReader } from './format.ts';
import { type SheetColumn, SheetHeader } from './header.ts';
import { delimiterOf, readLines, unwrapped } from './lines.ts';
import { SheetRow } from './row.ts';

interface OpenTable extends TableReader {
  width: number;
  untaken: SheetColumn[];
}

function tableUnder(cells: string[], { name = '' }: FilePart): OpenTable | undefined {
  // Every row of data has a date or a number, and this is far quicker than trying each format.
  if (cells.some((cell) => /^\d[\d\s.,:/-]*$/.test(cell))) return undefined;
  for (const format of TABLE_FORMATS) {
    const header = new SheetHeader(cells);
    const reader = format(header, name);
    if (reader) return { ...reader, width: header.columns.length, untaken: header.untaken() };
  }
  return undefined;
}

async function readSheet(part: FilePart, delimiter: string, findings: Findings): Promise<void> {
  const context = {
    findings,
    momentOf: memoize((written: string) =>
      parseMoment(written.slice(0, 100).normalize('NFKC'), findings.doubts),
    ),
  };
  const foundFrom = memoize((source: string) => findings.open(source));
  let table: OpenTable | undefined;
  /** A row with no figure in it is the next table's title, if a header follows. */
  let title: (() => void) | undefined;
  let last = { line: 0, isShort: false };

  function readRow(cells: string[], line: number): void {
    if (!table) return;
    const { source, width, untaken, mend, read } = table;
    const mended = mend?.(cells) ?? cells;
    const row = new SheetRow(mended, { file: part.name, line }, context);
    last = { line, isShort: cells.length < width };
    if (mended.findLastIndex(Boolean) >= width && !table.isRagged) return row.skip('extraCells');
    for (const column of untaken) if (row.text(column)) findings.unread.add(column.title);
    row.attempt(() => read(row, foundFrom(source)));
  }

  const isEnded = await readLines(part, delimiter, (written, line) => {
    const cells = unwrapped(written);
    const next = tableUnder(cells, part);
    if (!next) title?.();
    title = undefined;
    if (next) table = next;
    else if (!cells.some((cell) => /\d/.test(cell))) title = () => readRow(cells, line);
    else readRow(cells, line);
  });
  title?.();
  if (last.isShort && !isEnded) throw new Refusal(damagedAt(last.line));
}

/** A CSV of one table, or of several under each other. */
export const sheetFormat: FileFormat = (part, head) => {
  const delimiter = delimiterOf(head, (cells) => tableUnder(cells, part) !== undefined);
  if (delimiter)
    return {
      isKeptWhole: true,
      read: (counted, findings) => readSheet(counted, delimiter, findings),
    };
  return undefined;
};
