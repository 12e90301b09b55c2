import type { Prescription } from '@coached/domain/programs/prescription';

type Sets = `${number}x`;

/**
 * What to do, as a coach would write it:
 *
 * - `3x8` is three sets of eight, and `3x8+` takes the last for as many as possible.
 * - `3x8@7` is at RPE 7, and `3x5@80%` at that share of the lifter's max.
 * - `3x8-12` climbs the range and then adds weight; `3x5 add` adds weight whenever all are made.
 * - `3x30s` is timed, `4x400m` a distance, and `8x40/20` seconds of work and rest.
 */
export type Dose =
  | `${Sets}${number}${'' | '+'}${'' | `@${number}` | `@${number}%`}`
  | `${Sets}${number}${`-${number}` | ' add' | 's' | 'm' | `/${number}`}`;

export type Targets = Pick<Prescription, 'sets'> & Partial<Omit<Prescription, 'id' | 'exerciseId'>>;

const DOSE = /^(\d+)x(\d+)(\+?)([-@/sm]| add|)([\d.]*)(%?)$/;
const BACK_OFF = { afterMisses: 2, percent: 10 };

/** `stepKg` is what a dose that adds weight adds. */
export function targetsOf(dose: Dose, stepKg: number): Targets {
  const [, setCount, first, plus, sign, second, percent] = DOSE.exec(dose) ?? [];
  const [sets, amount, other] = [Number(setCount), Number(first), Number(second)];
  const reps: Targets = { sets, targetReps: amount, ...(plus && { amrap: 'last' }) };
  switch (sign) {
    case '':
      return reps;
    case '@':
      return percent ? { ...reps, percentOfMax: other } : { ...reps, rpe: other };
    case '-':
      return { ...reps, maxReps: other, progression: { rule: 'reps', stepKg } };
    case ' add':
      return { ...reps, progression: { rule: 'load', stepKg, backOff: BACK_OFF } };
    case 's':
      return { sets, targetSeconds: amount };
    case '/':
      return { sets, targetSeconds: amount, restSeconds: other };
    case 'm':
      return { sets, targetMeters: amount };
    default:
      throw new Error(`"${dose}" is not a dose`);
  }
}
