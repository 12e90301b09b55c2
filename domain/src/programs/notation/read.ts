import { inRange, isUndefined, omit, omitBy, partition } from 'es-toolkit';
import { faultIn } from '../../contract/validate.ts';
import { message, type Message } from '../../strings/message.ts';
import { parseClock } from '../../units/clock.ts';
import { toStored, type Unit, unitOf, type UnitSystem } from '../../units/units.ts';
import { prescription, type Prescription, type SetTarget } from '../prescription.ts';

/** The part of a prescription that can be typed. */
export type Typed = Partial<
  Pick<
    Prescription,
    | keyof SetTarget
    | 'sets'
    | 'perSet'
    | 'amrap'
    | 'toFailure'
    | 'tempo'
    | 'perSide'
    | 'restSeconds'
    | 'everySeconds'
  >
>;

export type ReadNotation = { typed: Typed; error?: never } | { typed?: never; error: Message };

/** What the phrases say, before their lists are shared out among the sets. */
interface Said extends Typed {
  amounts?: (SetTarget & { isOpen?: boolean })[];
  weights?: SetTarget[];
  percents?: SetTarget[];
  efforts?: SetTarget[];
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const TIME = String.raw`\d+(?::[0-5]\d){1,2}|${NUMBER} ?(?:seconds?|secs?|s|minutes?|mins?)\b`;
const DISTANCE = String.raw`${NUMBER} ?(?:km|k|miles?|mi|m)\b`;
const AMOUNT = String.raw`(?:${TIME}|${DISTANCE}|\d+(?: ?(?:-|to) ?\d+)?\+?|amrap|max)`;
const LOAD_UNIT = String.raw`kgs?|lbs?|#`;
/** One value, or one for each set. */
const NUMBERS = String.raw`${NUMBER}(?: ?/ ?${NUMBER})*`;
const AMOUNTS = String.raw`${AMOUNT}(?: ?/ ?${AMOUNT})*`;

/** A number up to this, with no unit, could as well be an RPE as a load, or minutes as seconds. */
const AMBIGUOUS_UP_TO = 10;

/** "1,000" could be one or a thousand, so it is no number. */
function numberIn(phrase: string): number {
  return /^ ?[1-9]\d{0,2}[.,]\d{3}(?!\d)/.test(phrase)
    ? NaN
    : Number.parseFloat(phrase.replace(',', '.'));
}

function secondsIn(phrase: string): number {
  return parseClock(phrase) ?? Math.round(numberIn(phrase) * (phrase.includes('m') ? 60 : 1));
}

function amountIn(phrase: string): NonNullable<Said['amounts']>[number] {
  if (/amrap|max/.test(phrase)) return { targetReps: 1, isOpen: true };
  if (new RegExp(TIME).test(phrase)) return { targetSeconds: secondsIn(phrase) };
  if (new RegExp(DISTANCE).test(phrase)) {
    const metric = phrase.includes('k') ? 'km' : 'm';
    return { targetMeters: toStored(numberIn(phrase), phrase.includes('mi') ? 'mi' : metric) };
  }
  const [targetReps, maxReps] = phrase.split(/-|to/).map(numberIn);
  return { targetReps, maxReps, isOpen: phrase.includes('+') };
}

function each(phrase: string, toTarget: (value: number) => SetTarget): SetTarget[] {
  return phrase.split('/').map((part) => toTarget(numberIn(part)));
}

function weightsIn(phrase: string, unit: Unit): Said {
  return { weights: each(phrase, (value) => ({ weightKg: toStored(value, unit) })) };
}

/** Gives undefined to leave its phrase unread. */
type Meaning = (first: string, second: string, system: UnitSystem) => Said | undefined;

/** Each takes its phrase out of the text, so the order settles what a number belongs to. */
const PHRASES: [pattern: string, meaning: Meaning][] = [
  [
    String.raw`tempo:? ?((?:[\dx][-.]?){3}[\dx])`,
    (digits) => ({ tempo: digits.replaceAll(/[-.]/g, '').toUpperCase() }),
  ],
  [String.raw`no rest`, () => ({ restSeconds: 0 })],
  [String.raw`rest:? ?(${TIME}|${NUMBER}m)`, (time) => ({ restSeconds: secondsIn(time) })],
  [
    String.raw`rest:? ?(\d+)`,
    (digits) =>
      inRange(Number(digits), 1, AMBIGUOUS_UP_TO + 1) ? undefined : { restSeconds: Number(digits) },
  ],
  [String.raw`(?<!x ?)(${TIME}|${NUMBER}m) rest`, (time) => ({ restSeconds: secondsIn(time) })],
  [String.raw`every (${TIME})`, (time) => ({ everySeconds: secondsIn(time) })],
  [String.raw`e(\d*)mom`, (minutes) => ({ everySeconds: Number(minutes || 1) * 60 })],
  [String.raw`(?:each|per) (?:side|leg|arm)|e/s|each`, () => ({ perSide: true })],
  [String.raw`(last (?:set )?)?to failure`, (last) => ({ toFailure: last ? 'last' : 'all' })],
  [String.raw`rpe:? ?(${NUMBERS})`, (values) => ({ efforts: each(values, (rpe) => ({ rpe })) })],
  [
    String.raw`rir:? ?(\d)|(\d) ?rir`,
    (after, before) => ({ efforts: [{ rpe: 10 - Number(after || before) }] }),
  ],
  [
    String.raw`(\d+) ?(?:x|(?:sets?|rounds?) (?:of|x)) ?(${AMOUNTS})(?: reps?)?(?! ?(?:${LOAD_UNIT}|%))`,
    (sets, amounts) => ({ sets: Number(sets), amounts: amounts.split('/').map(amountIn) }),
  ],
  [
    String.raw`(${NUMBERS}) ?%(?: (?:of )?(?:1rm|tm|max))?`,
    (values) => ({ percents: each(values, (percentOfMax) => ({ percentOfMax })) }),
  ],
  [
    String.raw`\+?(${NUMBERS}) ?(${LOAD_UNIT})`,
    (values, unit) => weightsIn(values, unit.startsWith('k') ? 'kg' : 'lb'),
  ],
  [
    String.raw`@ (${NUMBERS})`,
    (values, _, system) =>
      numberIn(values) > AMBIGUOUS_UP_TO ? weightsIn(values, unitOf('weight', system)) : undefined,
  ],
  [String.raw`(\d+) (?:sets?|rounds?)`, (sets) => ({ sets: Number(sets) })],
  [
    String.raw`(${AMOUNT}(?: ?/ ?${AMOUNT})+|${TIME}|${DISTANCE})(?: reps?)?|(${AMOUNT}) reps?`,
    (several, reps) => ({ amounts: (several || reps).split('/').map(amountIn) }),
  ],
  [String.raw`bw|bodyweight`, () => ({})],
];

const RULES = PHRASES.map(
  ([pattern, meaning]) => [new RegExp(`(?<=^| )(?:${pattern})(?= |$)`), meaning] as const,
);

/** One spelling of each sign, with single spaces between phrases. */
function tidied(written: string): string {
  return written
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[×*]/g, 'x')
    .replaceAll(/[–—]/g, '-')
    .replaceAll(/\d+(, ?\d+){2,}\b(?! ?[a-z%])/g, (run) => run.replaceAll(',', '/'))
    .replaceAll(/\/ ?(?=side|leg|arm)/g, ' per ')
    .replaceAll(/(?<=x ?\d+) ?x ?(?=\d)|@|\bat\b/g, ' @ ')
    .replaceAll(/[,.](?!\d)|[;()·|]/g, ' ')
    .replaceAll(/\s+/g, ' ');
}

function sharedOut({
  amounts = [],
  weights = [],
  percents = [],
  efforts = [],
  ...said
}: Said): Typed | undefined {
  const lists = [amounts.map((amount) => omit(amount, ['isOpen'])), weights, percents, efforts];
  const [varied, uniform] = partition(lists, ({ length }) => length > 1);
  const sets = said.sets ?? varied[0]?.length ?? (amounts.length || undefined);
  if (varied.some(({ length }) => length !== sets)) return undefined;
  const nth = (from: SetTarget[][], index: number): SetTarget =>
    omitBy(Object.assign({}, ...from.map((values) => values[index])), isUndefined);
  const open = amounts.every(({ isOpen, targetReps }) => isOpen && targetReps === 1)
    ? 'all'
    : 'last';
  return omitBy(
    {
      ...said,
      ...nth(uniform, 0),
      sets,
      perSet: varied[0]?.map((_, index) => nth(varied, index)),
      amrap: amounts.some(({ isOpen }) => isOpen) ? open : undefined,
    },
    isUndefined,
  );
}

/** Reads a prescription as coaches write it: `3x8-10 @RPE8 rest 90s`. It guesses at nothing. */
export function readPrescription(written: string, system: UnitSystem): ReadNotation {
  const said: Said = {};
  let unread = tidied(written);
  for (const [pattern, meaning] of RULES) {
    const [phrase, first = '', second = ''] = pattern.exec(unread) ?? [];
    const meant = phrase === undefined ? undefined : meaning(first, second, system);
    if (!meant || Object.keys(meant).some((field) => field in said)) continue;
    Object.assign(said, meant);
    unread = unread.replace(pattern, '');
  }
  const words = unread.replaceAll(/[@ ]+/g, ' ').trim();
  if (words)
    return {
      error: message(
        /^(rest )?[\d.,]+$/.test(words) ? 'programs.notation.noUnit' : 'programs.notation.unread',
        { words },
      ),
    };

  const typed = sharedOut(said);
  if (!typed) return { error: message('programs.notation.uneven') };
  const error = faultIn(prescription, {
    id: 'any',
    exerciseId: 'any',
    sets: 1,
    restSeconds: 0,
    ...typed,
  });
  if (!error) return { typed };
  return {
    error: error.key === 'programs.badRange' ? error : message('programs.notation.outOfRange'),
  };
}
