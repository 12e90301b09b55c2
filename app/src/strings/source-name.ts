import { startCase } from 'es-toolkit';

const SPELLINGS = new Map([
  ['fitnotes', 'FitNotes'],
  ['myfitnesspal', 'MyFitnessPal'],
]);

/** The name of the app or device that a row came from. */
export function sourceName(source: string): string {
  return SPELLINGS.get(source) ?? startCase(source);
}
