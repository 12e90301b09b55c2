import { compact, mapValues, omit } from 'es-toolkit';
import Papa from 'papaparse';
import { text } from '../../contract/fields.ts';
import type { Exercise } from '../../exercises/exercise.ts';
import { message } from '../../strings/message.ts';
import { unitOf, type UnitSystem } from '../../units/units.ts';
import { type Prescription, setTargets, usualPrescription } from '../prescription.ts';
import { type ReadNotation, readPrescription, type Typed } from './read.ts';

export const MAX_LINE_LENGTH = 300;
export const pastedText = text(10_000);

/** One line of a workout, as it was understood. */
export type Line = { written: string; name: string; group?: string; notes?: string } & ReadNotation;

/** A bullet, a number in a list, or a superset's mark such as "A1". */
const MARK = /^\s*(?:[-*•–]\s*)?(?:\d+[.)]\s+|([a-z])\d[.):]?\s+|[a-z][.)]\s+)?/i;
const PRESCRIPTION_STARTS = /(?<=[\s:])(?=[\d@(]|(?:rest|rpe|tempo|emom)\b)/gi;

/** Splits "A1. Bench press 3x8" into its parts. A name may hold a number: "45 degree back extension". */
export function readLine(written: string, system: UnitSystem): Line {
  if (written.length > MAX_LINE_LENGTH)
    return { written, name: '', error: message('form.tooLong', { max: MAX_LINE_LENGTH }) };
  const [mark = '', letter] = MARK.exec(written) ?? [];
  const rest = written.slice(mark.length);
  const starts = [...rest.matchAll(PRESCRIPTION_STARTS)].map(({ index }) => index);
  const splitAt = (index: number): Line => ({
    written,
    name: rest.slice(0, index).replace(/[\s:,–-]+$/, ''),
    group: letter?.toUpperCase(),
    ...readPrescription(rest.slice(index), system),
  });
  // Nothing that looks like sets and reps may be left in the name.
  return (
    starts.map(splitAt).find(({ typed, name }) => typed && !/\d ?[x×*] ?\d/i.test(name)) ??
    splitAt(starts[0] ?? rest.length)
  );
}

const HEADINGS = {
  name: /^(exercise|movement|lift|name)/i,
  sets: /^(sets?|rounds?)\b(?!.*rep)/i,
  reps: /rep|^time|^distance/i,
  load: /weight|load|kg|lb|%|intensity/i,
  rest: /^rest/i,
  rpe: /^rpe/i,
  rir: /^rir/i,
  tempo: /^tempo/i,
  notes: /note|cue|comment/i,
};

/** What a table with no headings is taken to hold. */
const USUAL_HEADINGS = ['name', 'sets', 'reps', 'load', 'rest'];

function readCells(written: string, cells: string[], headings: string[], system: UnitSystem): Line {
  const { name, sets, reps, load, notes, ...labelled } = mapValues(HEADINGS, (pattern) => {
    const index = headings.findIndex((heading) => pattern.test(heading));
    const cell = cells[index]?.replace(/^[-–—]$/, '') ?? '';
    const [unit = ''] = /kg|lb|%|\bmin|\bsec|\bs\b/i.exec(headings[index] ?? '') ?? [];
    return /^[\d.,/]+$/.test(cell) ? cell + unit : cell;
  });
  const phrases = [
    sets && reps ? `${sets}x${reps}` : reps || (sets && `${sets} sets`),
    /^[\d.,/]+$/.test(load) ? load + unitOf('weight', system) : load,
    ...Object.entries(labelled).map(([label, cell]) => cell && `${label} ${cell}`),
  ];
  return {
    ...readLine(compact([name, ...phrases]).join(' '), system),
    written,
    notes: notes || undefined,
  };
}

/** Reads a day pasted from notes or a spreadsheet. Only empty rows and column headings give no line. */
export function readPasted(pasted: string, system: UnitSystem): Line[] {
  let headings: string[] | undefined;
  return pasted.split(/[\r\n]+/).flatMap((written) => {
    const delimiter = ['\t', ';'].find((sign) => written.includes(sign)) ?? ',';
    const [cells = []] = Papa.parse<string[]>(written, {
      delimiter,
      transform: (cell) => cell.trim(),
    }).data;
    if (compact(cells).length === 0) return [];
    if (
      cells.length > 1 &&
      cells.some((cell) => HEADINGS.name.test(cell)) &&
      cells.some((cell) => /^(sets|reps)/i.test(cell))
    ) {
      headings = cells;
      return [];
    }
    const isRow =
      compact(cells).length > 1 && (headings !== undefined || /^\d+$/.test(cells[1] ?? ''));
    return isRow
      ? readCells(written, cells, headings ?? USUAL_HEADINGS, system)
      : readLine(written, system);
  });
}

/** What is not typed is as usual for the exercise. */
export function prescribe(id: string, exercise: Exercise, typed: Typed): Prescription {
  const usual = usualPrescription(id, exercise);
  const [first] = setTargets({ id, exerciseId: exercise.id, sets: 1, restSeconds: 0, ...typed });
  const hasAmount = first?.targetReps ?? first?.targetSeconds ?? first?.targetMeters;
  return {
    ...(hasAmount ? omit(usual, ['targetReps', 'targetSeconds', 'targetMeters']) : usual),
    ...typed,
  };
}
