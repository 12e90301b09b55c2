import { parseClock } from '@coached/domain/units/clock';
import type { Doubts } from '../findings/doubts.ts';

const PLAIN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}(?<mark>[.,\s'’])(\d{2,3}\k<mark>)*\d{3}((?!\k<mark>)[.,]\d+)?$/;

/**
 * Reads a number with either decimal mark, or gives NaN. What 1,250 means is settled by the file's
 * other numbers, or by the user, unless the column only ever holds whole ones.
 */
export function parseNumber(written: string, doubts: Doubts, isWhole: boolean): number {
  if (/^\d+$/.test(written)) return Number(written);
  if (AMBIGUOUS.test(written)) {
    const mark = written.includes(',') ? 'comma' : 'point';
    const isDecimal = !isWhole && doubts.ask('decimalMark') === mark;
    return Number(written.replace(/[.,]/, isDecimal ? '.' : ''));
  }
  const grouping = GROUPED.exec(written)?.groups?.mark;
  const digits = grouping ? written.replaceAll(grouping, '') : written;
  const plain = digits.replace(',', '.').replace('−', '-');
  if (!PLAIN.test(plain)) return NaN;
  if (plain.includes('.')) doubts.notice('decimalMark', digits.includes(',') ? 'comma' : 'point');
  return Number(plain);
}

const SPELT_DURATION =
  /^(?:(\d+)\s*(?:h|hrs?|std)\.?)?\s*(?:(\d+)\s*(?:m|mins?)\.?)?\s*(?:(\d+)\s*(?:s|se[ck]s?)\.?)?$/i;

/** Reads `1h 5m`, `28:00` or `0:08:20.5` as seconds. */
export function parseLength(written: string): number | undefined {
  const [, clock, fraction = 0] = /^(\d+:[\d:]+)(?:[.,](\d+))?$/.exec(written) ?? [];
  if (clock) return (parseClock(clock) ?? NaN) + Number(`0.${fraction}`);
  const [spelt, hours = 0, minutes = 0, seconds = 0] = SPELT_DURATION.exec(written) ?? [];
  return spelt ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) : undefined;
}
