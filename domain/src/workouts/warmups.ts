import { pick, range } from 'es-toolkit';
import type { ExerciseStanding } from './proposal.ts';
import { isSameWeight, shareKg } from './rack.ts';
import type { RunningSet } from './running/workout.ts';
import { isWorking, type LoggedSet, setFields, type SetValues } from './set.ts';

const SHARES = { lightest: 0.4, heaviest: 0.8, only: 0.6 };

type Warmup = Pick<RunningSet, 'values' | 'share'>;

/** They climb towards the working weight, with fewer reps as they do. */
function usualWarmups(count: number, first: SetValues): Required<Warmup>[] {
  const { lightest, heaviest, only } = SHARES;
  return range(count).map((nth) => {
    const share = count === 1 ? only : lightest + ((heaviest - lightest) * nth) / (count - 1);
    const reps = first.reps && Math.min(Math.max(first.reps, 5), Math.round(13 - 12.5 * share));
    return { share, values: { ...first, reps } };
  });
}

/** Last time's, if the lifter chose their weights. */
function ownWarmups({ exercise, record, rack }: ExerciseStanding): LoggedSet[] {
  const first = record?.lastSets.find(isWorking);
  const fullKg = first?.weightKg;
  if (!record || !fullKg) return [];
  const done = record.lastSets.filter(({ kind }) => kind === 'warmup');
  const wereChosen = usualWarmups(done.length, first).some(({ share }, nth) => {
    const doneKg = done[nth]?.weightKg;
    return doneKg !== undefined && !isSameWeight(doneKg, shareKg(fullKg, share, exercise, rack));
  });
  return wereChosen ? done : [];
}

/** A lifter's own way of warming up stands for as long as it leads up to the first working set. */
export function proposeWarmups(
  count: number,
  first: SetValues,
  standing: ExerciseStanding,
): Warmup[] {
  const own = ownWarmups(standing);
  const leadsUp =
    own.length === count && own.every(({ weightKg = 0 }) => weightKg < (first.weightKg ?? 0));
  return leadsUp
    ? own.map((set) => ({ values: pick(set, setFields(standing.exercise)) }))
    : usualWarmups(count, first);
}
