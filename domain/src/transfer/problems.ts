import { defineProblem, type Problem } from '../contract/problem.ts';
import { message } from '../strings/message.ts';

export const unknownFile = defineProblem(422, 'unknown-file', 'transfer.problems.unknown');
export const isWorkbook = defineProblem(422, 'workbook', 'transfer.problems.workbook');
export const notUnicode = defineProblem(422, 'not-unicode', 'transfer.problems.notUnicode');
export const damagedFile = defineProblem(422, 'damaged-file', 'transfer.problems.damaged');
export const newerExport = defineProblem(422, 'newer-export', 'transfer.problems.newer');
export const accountChanged = defineProblem(
  409,
  'account-changed',
  'transfer.problems.accountChanged',
);
export const questionsOpen = defineProblem(422, 'questions-open', 'transfer.problems.unanswered');
export const importMovedOn = defineProblem(409, 'import-moved-on', 'transfer.problems.movedOn');

export function damagedAt(line: number): Problem {
  return { ...damagedFile, message: message('transfer.problems.damagedAt', { line }) };
}
