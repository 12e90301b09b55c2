import { beats, bestScore } from '../../achievements/score.ts';
import type { Message } from '../../strings/message.ts';
import type { UnitSystem } from '../../units/units.ts';
import { type LoggedSet, type Numbered, numbered } from '../set.ts';
import { errorIn, type Obstacle, obstacleTo } from './checks.ts';
import { loggedSets } from './logging.ts';
import type { RunningExercise, RunningSet } from './workout.ts';

/** All that one row of the player shows, so that a row can tell whether it has changed. */
export interface SetLine extends Numbered<RunningSet> {
  last: LoggedSet | undefined;
  isBest: boolean;
  obstacle: (Obstacle & { error: Message; most: number | undefined }) | undefined;
}

/** For each best that has been beaten, the first set to reach today's highest. */
function bestSetIds(running: RunningExercise): (string | undefined)[] {
  const { exercise, bests } = running;
  const done = loggedSets(running);
  return bests.map(({ kind, value }) => {
    const top = bestScore(kind, exercise, done);
    if (top === undefined || !beats(kind, exercise, top, value)) return undefined;
    return done.find((set) => bestScore(kind, exercise, [set]) === top)?.id;
  });
}

export function linesOf(owner: RunningExercise, units: UnitSystem): SetLine[] {
  const lastTime = numbered(owner.lastSets);
  const bestIds = bestSetIds(owner);
  return numbered(owner.sets).map(({ set, number, series }) => {
    const obstacle = obstacleTo({ owner, set });
    return {
      set,
      series,
      number,
      last: lastTime.find((each) => each.series === series && each.number === number)?.set,
      isBest: bestIds.includes(set.id),
      obstacle: obstacle && {
        ...obstacle,
        error: errorIn({ owner, set }, obstacle.field, units),
        most: owner.believable[obstacle.field],
      },
    };
  });
}
