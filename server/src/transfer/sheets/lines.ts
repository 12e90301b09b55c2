import { Readable } from 'node:stream';
import { Refusal } from '@coached/domain/contract/problem';
import { damagedAt } from '@coached/domain/transfer/problems';
import { maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { decoded } from '../files/decoded.ts';
import type { FilePart } from '../files/parts.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;

/** A spreadsheet that was opened with the wrong separator saves a whole line as one quoted cell. */
export function unwrapped(cells: string[]): string[] {
  const [first = ''] = cells;
  if (cells.findLastIndex(Boolean) !== 0) return cells;
  return Papa.parse<string[]>(first).data[0]?.map((cell) => cell.trim()) ?? cells;
}

function trimmed(cells: string[]): string[] {
  return cells.map((cell) =>
    (cell.startsWith(' "') ? cell.replace(/^ "(.*)"\s*$/s, '$1') : cell).trim(),
  );
}

/** The separator with which some row near the top is a header. A title row fools counting them. */
export function delimiterOf(
  head: string,
  isHeader: (cells: string[]) => boolean,
): string | undefined {
  const rowsBy = (delimiter: string): string[][] =>
    Papa.parse<string[]>(head.replaceAll('\r', '\n'), { delimiter, skipEmptyLines: 'greedy' })
      .data.slice(0, ROWS_ABOVE_HEADER)
      .map(trimmed);
  const headerCells = (delimiter: string): number =>
    rowsBy(delimiter).filter(isHeader).flat().length;
  const wrapping = (): string[] =>
    DELIMITERS.filter((delimiter) => rowsBy(delimiter).map(unwrapped).some(isHeader));
  return (
    maxBy(DELIMITERS.filter(headerCells), headerCells) ??
    maxBy(wrapping(), (delimiter) => rowsBy(delimiter).flat().length)
  );
}

async function* withPlainLineEnds(part: FilePart): AsyncIterable<string> {
  let held = '';
  for await (const piece of decoded(part)) {
    const joined = held + piece;
    held = joined.endsWith('\r') ? '\r' : '';
    yield joined.slice(0, joined.length - held.length).replaceAll(/\r\r?\n|\r/g, '\n');
  }
  if (held) yield '\n';
}

function lineBreaksIn(cell: string): number {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** Streams the rows that are not blank, each with the line on which it starts. Tells whether the last line was ended. */
export function readLines(
  part: FilePart,
  delimiter: string,
  onRow: (cells: string[], line: number) => void,
): Promise<boolean> {
  const pieces = Readable.from(withPlainLineEnds(part));
  let line = 1;
  let isEnded = false;
  return new Promise<boolean>((resolve, reject) => {
    Papa.parse<string[]>(pieces, {
      delimiter,
      newline: '\n',
      step({ data, errors }) {
        if (errors.length > 0) throw new Refusal(damagedAt(line));
        const cells = trimmed(data);
        if (cells.some(Boolean)) onRow(cells, line);
        line += 1 + sumBy(data, lineBreaksIn);
      },
      complete: () => resolve(isEnded),
      error: reject,
    });
    pieces.on('error', reject).on('data', (piece: string) => (isEnded = piece.endsWith('\n')));
  }).finally(() => pieces.destroy());
}
