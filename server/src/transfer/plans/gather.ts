import { extname } from 'node:path';
import { Refusal } from '@coached/domain/contract/problem';
import { MAX_TEXT_BYTES, textTooLarge } from '@coached/domain/transfer/limits';
import { isWorkbook, unknownFile } from '@coached/domain/transfer/problems';
import type { ImportAnswers } from '@coached/domain/transfer/questions';
import { sumBy } from 'es-toolkit';
import { headOf } from '../files/decoded.ts';
import { type FilePart, withProgress } from '../files/parts.ts';
import {
  createFindings,
  type FileReader,
  type Findings,
  type ReadingTerms,
} from '../findings/findings.ts';
import { type Gathered, gatheredFrom } from '../findings/gathered.ts';
import { healthExportFormat } from '../formats/apple-health/health-export.ts';
import { sheetFormat } from '../sheets/read-sheet.ts';

const FILE_FORMATS = [healthExportFormat, sheetFormat];

/** A zip can hold thousands of routes and pictures, which are not worth opening. */
const TEXT_EXTENSIONS = new Set(['', '.csv', '.tsv', '.txt', '.xml']);

/** Reads every part whose format is known. */
export async function gatherFindings(
  parts: readonly FilePart[],
  terms: ReadingTerms,
  onProgress: (share: number) => void,
): Promise<Gathered> {
  if (parts.some(({ name }) => name === 'xl/workbook.xml' || name === 'content.xml'))
    throw new Refusal(isWorkbook);
  const known: (FilePart & FileReader)[] = [];
  const others: string[] = [];
  for (const part of parts.filter(
    ({ name = '' }) =>
      TEXT_EXTENSIONS.has(extname(name).toLowerCase()) && !name.startsWith('__MACOSX/'),
  )) {
    const head = await headOf(part);
    const reader = FILE_FORMATS.values()
      .map((format) => format(part, head))
      .find(Boolean);
    if (reader) known.push({ ...part, ...reader });
    else others.push(part.name ?? '');
  }
  if (known.length === 0) throw new Refusal(unknownFile);
  if (sumBy(known, (part) => (part.isKeptWhole ? part.bytes : 0)) > MAX_TEXT_BYTES)
    throw new Refusal(textTooLarge);

  async function readWith(answers: ImportAnswers): Promise<Findings> {
    const findings = createFindings({ ...terms, answers });
    for (const part of withProgress(known, onProgress)) await part.read(part, findings);
    for (const name of others) findings.unread.add(name);
    return findings;
  }

  // A date or number near the end can settle how those before it are meant.
  const first = await readWith(terms.answers);
  const settled = first.doubts.settled();
  return gatheredFrom(
    Object.keys(settled).length > 0 ? await readWith({ ...terms.answers, ...settled }) : first,
  );
}
