import type { SourceFindings } from '../findings/findings.ts';
import type { SheetHeader } from './header.ts';
import type { SheetRow } from './row.ts';

export interface TableReader {
  /** The name of the app, as a connection to it has. */
  source: string;
  /** Its rows are not as wide as its header. */
  isRagged?: boolean;
  /** Repairs a row that its app is known to write wrongly. */
  mend?(cells: string[]): string[];
  read(row: SheetRow, found: SourceFindings): void;
}

/** Gives a reader for the table under this header, if it knows the header. */
export type TableFormat = (header: SheetHeader, fileName: string) => TableReader | undefined;
