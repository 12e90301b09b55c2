import { clamp, maxBy } from 'es-toolkit';
import type { ExerciseRecord } from '../achievements/record.ts';
import type { Exercise } from '../exercises/exercise.ts';
import type { Prescription, SetTarget } from '../programs/prescription.ts';
import { toShown, unitOf } from '../units/units.ts';
import { changedLoadKg, loadableKg, type Rack } from './rack.ts';
import { isWorking, type LoggedSet } from './set.ts';

/** Why the player proposes what it does. */
export interface Advice {
  reason:
    | 'moreLoad'
    | 'lessHelp'
    | 'moreReps'
    | 'repeat'
    | 'backOff'
    | 'ofTrainingMax'
    | 'ofEstimatedMax'
    | 'noMax'
    | 'byRpe'
    | 'firstTime';
  weightKg?: number;
  count?: number;
}

/** What is known of one lifter at one exercise. */
export interface ExerciseStanding {
  exercise: Exercise;
  record: ExerciseRecord | undefined;
  trainingMaxKg: number | undefined;
  rack: Rack;
}

export interface SetProposal {
  weightKg: number | undefined;
  reps: number | undefined;
  advice?: Advice;
}

type Progression = NonNullable<Prescription['progression']>;

/** How many reps could be done at this share of a max: Epley's formula, turned round. */
function repsPossibleAt(percent: number): number {
  return Math.max(1, Math.round(30 * (100 / percent - 1)));
}

function byPercent(
  percent: number,
  { exercise, record, trainingMaxKg, rack }: ExerciseStanding,
): Omit<SetProposal, 'reps'> {
  const maxKg = trainingMaxKg ?? record?.bests.find(({ kind }) => kind === 'estOneRepMax')?.value;
  if (maxKg === undefined)
    return { weightKg: undefined, advice: { reason: 'noMax', count: repsPossibleAt(percent) } };
  return {
    weightKg: loadableKg((maxKg * percent) / 100, exercise, rack),
    advice: { reason: trainingMaxKg ? 'ofTrainingMax' : 'ofEstimatedMax', weightKg: maxKg },
  };
}

/** Scales last time's heaviest set to today's reps and effort, counting the reps left to spare. */
function byRpe(
  rpe: number,
  same: SetProposal,
  { exercise, record, rack }: ExerciseStanding,
): SetProposal {
  const top = maxBy(record?.lastSets.filter(isWorking) ?? [], ({ weightKg = 0 }) => weightKg);
  if (!top?.weightKg || !top.reps || !same.reps || exercise.load !== 'weighted') return same;
  const possibleThen = top.reps + 10 - (top.rpe ?? record?.lastTarget?.rpe ?? rpe);
  const possibleNow = same.reps + 10 - rpe;
  const weightKg =
    possibleNow === possibleThen
      ? top.weightKg
      : loadableKg((top.weightKg * (30 + possibleThen)) / (30 + possibleNow), exercise, rack);
  return {
    ...same,
    weightKg,
    advice: { reason: 'byRpe', weightKg: top.weightKg, count: top.reps },
  };
}

function byRule(
  { rule, stepKg, backOff }: Progression,
  { targetReps = 1, maxReps = targetReps }: SetTarget,
  last: LoggedSet,
  { exercise, record, rack }: ExerciseStanding,
): SetProposal {
  const { weightKg: lastKg = 0, reps: lastReps = 0 } = last;
  const harder = exercise.load === 'assisted' ? -1 : 1;
  const isLoaded = exercise.load === 'added' || lastKg > 0;
  const misses = record?.missStreak ?? 0;
  if (backOff && lastKg > 0 && misses >= backOff.afterMisses) {
    const weightKg = changedLoadKg(
      lastKg,
      (-harder * lastKg * backOff.percent) / 100,
      exercise,
      rack,
    );
    if (weightKg !== lastKg)
      return { weightKg, reps: targetReps, advice: { reason: 'backOff', count: misses } };
  }

  const needed = rule === 'reps' ? maxReps : targetReps;
  const madeAll =
    misses === 0 && record?.lastSets.filter(isWorking).every(({ reps = 0 }) => reps >= needed);
  if (!madeAll) {
    const reps = clamp(lastReps + 1, targetReps, needed);
    const reason = needed > targetReps ? 'moreReps' : 'repeat';
    return { weightKg: last.weightKg, reps, advice: { reason, count: needed } };
  }
  const weightKg = isLoaded ? changedLoadKg(lastKg, harder * stepKg, exercise, rack) : lastKg;
  if (weightKg === lastKg) return { weightKg: last.weightKg, reps: needed };
  const reason = harder > 0 ? 'moreLoad' : 'lessHelp';
  return { weightKg, reps: targetReps, advice: { reason, weightKg: Math.abs(weightKg - lastKg) } };
}

/** A coach's 100 kg is 220.46 lb, which nobody can load. In the lifter's own unit it stands. */
function inOwnUnit(weightKg: number, { exercise, rack }: ExerciseStanding): number {
  const isRound = toShown(weightKg, unitOf('weight', rack.units)) % 0.25 === 0;
  return isRound ? weightKg : loadableKg(weightKg, exercise, rack);
}

/** The weight and reps for the nth working set. */
export function propose(
  target: SetTarget,
  nth: number,
  progression: Progression | undefined,
  standing: ExerciseStanding,
): SetProposal {
  const { exercise, record } = standing;
  const lastSets = record?.lastSets.filter(isWorking) ?? [];
  const last = lastSets[nth] ?? lastSets.at(-1);
  const { targetReps, maxReps } = target;
  const reps =
    targetReps === undefined
      ? last?.reps
      : clamp(last?.reps ?? 0, targetReps, maxReps ?? targetReps);
  const same = { weightKg: last?.weightKg, reps };

  // With a rule, a stated weight is where the lifter starts.
  const hasStarted = progression && last && record?.lastTarget?.weightKg === target.weightKg;
  if (target.weightKg !== undefined && !hasStarted)
    return { reps, weightKg: inOwnUnit(target.weightKg, standing) };
  if (target.percentOfMax !== undefined)
    return { reps, ...byPercent(target.percentOfMax, standing) };
  if (exercise.load === 'weighted' && reps && last?.weightKg === undefined)
    return { ...same, advice: { reason: 'firstTime' } };
  if (progression && last?.reps !== undefined && targetReps)
    return byRule(progression, target, last, standing);
  return target.rpe === undefined ? same : byRpe(target.rpe, same, standing);
}
