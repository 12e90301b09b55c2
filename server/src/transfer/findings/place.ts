import type { SkipReason } from '@coached/domain/transfer/preview';

export interface Place {
  /** Set inside a zip. */
  file?: string;
  line: number;
}

export interface SkippedRow extends Place {
  reason: SkipReason;
  /** The column or field at fault. */
  column?: string;
}

export type SkipRow = (place: Place, reason: SkipReason, column?: string) => void;

export function skipInto(skipped: SkippedRow[]): SkipRow {
  return (place, reason, column) => void skipped.push({ ...place, reason, column });
}

/** A record, and where in the file it begins. */
export interface Placed<Value> {
  value: Value;
  place: Place;
}
