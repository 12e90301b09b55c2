import { compact, pick, range } from 'es-toolkit';
import type { BestKind } from '../../achievements/record.ts';
import {
  fewestReps,
  measureOf,
  type Prescription,
  setTargets,
} from '../../programs/prescription.ts';
import type { Day } from '../../time/day.ts';
import type { Instant } from '../../time/instant.ts';
import { namesakesOf, withLastTime } from '../last-time.ts';
import type { WorkoutLog } from '../log.ts';
import { propose, type ExerciseStanding } from '../proposal.ts';
import { type SetField, setFields, type SetValues } from '../set.ts';
import { proposeWarmups } from '../warmups.ts';
import { followAlong } from './follow-along.ts';
import { withShares } from './sets.ts';
import type { RunningExercise, RunningSet, RunningWorkout } from './workout.ts';

/** What a workout starts from: a day of the plan, a routine, an old log, or nothing but a title. */
export interface WorkoutOutline {
  title: string;
  items: readonly Prescription[];
  notes?: string;
  followAlong?: boolean;
  scheduledWorkoutId?: string;
}

export interface Start {
  id: string;
  now: Instant;
  today: Day;
  /** The lifter's recent ones. */
  logs: readonly WorkoutLog[];
  standingAt(exerciseId: string): ExerciseStanding | undefined;
}

const DROP_SHARE = 0.8;

const UNTOUCHED = { unreadable: {}, doneAt: null };

function warmups(
  { id, warmupSets = 0 }: Prescription,
  first: SetValues,
  standing: ExerciseStanding,
): RunningSet[] {
  return proposeWarmups(warmupSets, first, standing).map((warmup, nth) => ({
    ...UNTOUCHED,
    ...warmup,
    id: `${id}:w${nth + 1}`,
    kind: 'warmup',
    target: {},
  }));
}

function drops({ id, dropSets = 0 }: Prescription, values: SetValues): RunningSet[] {
  return range(1, dropSets + 1).map((nth) => ({
    ...UNTOUCHED,
    id: `${id}:d${nth}`,
    kind: 'drop',
    share: DROP_SHARE ** nth,
    target: {},
    values,
  }));
}

function believable({ record }: ExerciseStanding, sets: readonly RunningSet[]): SetValues {
  if (!record) return {};
  function most(field: SetField, kind?: BestKind): number | undefined {
    const seen = [...(record?.lastSets ?? []), ...sets.map(({ values }) => values)].map(
      (each) => each[field],
    );
    const known = compact([record?.bests.find((best) => best.kind === kind)?.value, ...seen]);
    return known.length > 0 ? Math.max(...known) : undefined;
  }
  return {
    weightKg: most('weightKg', 'maxWeight'),
    reps: most('reps', 'maxReps'),
    seconds: most('seconds', 'longestTime'),
    distanceMeters: most('distanceMeters'),
  };
}

export function beginExercise(
  prescription: Prescription,
  standing: ExerciseStanding,
): RunningExercise {
  const { record, rack } = standing;
  const exercise = { ...standing.exercise, measure: measureOf(prescription, standing.exercise) };
  const targets = setTargets(prescription);
  const proposals = targets.map((target, nth) =>
    propose(target, nth, prescription.progression, standing),
  );
  const working = targets.map((target, nth): RunningSet => {
    const isAmong = (which?: 'last' | 'all'): boolean =>
      which === 'all' || (which === 'last' && nth === targets.length - 1);
    const values = {
      ...proposals[nth],
      seconds: target.targetSeconds,
      distanceMeters: target.targetMeters,
    };
    return {
      ...UNTOUCHED,
      id: `${prescription.id}:${nth + 1}`,
      kind: isAmong(prescription.toFailure) ? 'failure' : undefined,
      target: { ...target, amrap: isAmong(prescription.amrap) },
      values: pick(values, setFields(exercise)),
      proposedKg: values.weightKg,
    };
  });
  const sets = [
    ...warmups(prescription, working[0]?.values ?? {}, standing),
    ...working,
    ...drops(prescription, working.at(-1)?.values ?? {}),
  ];
  const reps = fewestReps(prescription);
  return {
    prescription,
    exercise,
    target: reps > 0 ? { reps, ...pick(prescription, ['sets', 'weightKg', 'rpe']) } : undefined,
    lastSets: record?.measure === exercise.measure ? record.lastSets : [],
    bests: record?.bests ?? [],
    believable: believable(standing, working),
    advice: proposals[0]?.advice,
    note: '',
    sets: withShares(sets, exercise, rack),
  };
}

export function beginWorkout(outline: WorkoutOutline, start: Start): RunningWorkout {
  const namesakes = namesakesOf(outline.title, start.logs, start.today);
  const workout: RunningWorkout = {
    id: start.id,
    date: start.today,
    startedAt: start.now,
    title: outline.title,
    notes: outline.notes ?? '',
    scheduledWorkoutId: outline.scheduledWorkoutId ?? null,
    mode: 'list',
    isMeantToFollow: outline.followAlong,
    exercises: outline.items.flatMap((item) => {
      const standing = start.standingAt(item.exerciseId);
      return standing ? beginExercise(item, withLastTime(standing, item, namesakes)) : [];
    }),
    openId: null,
    countdown: null,
  };
  return outline.followAlong ? followAlong(workout, start.now) : workout;
}
