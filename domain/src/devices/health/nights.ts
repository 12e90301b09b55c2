import { sortBy } from 'es-toolkit';
import { HOUR_MS, type Instant, msBetween, secondsBetween, toInstant } from '../../time/instant.ts';
import type { Sample } from './sample.ts';

const NEW_NIGHT_AFTER_MS = 4 * HOUR_MS;

/** The time asleep in each night or nap. However many apps cover a minute, it counts once. */
export function nightsIn(
  samples: readonly Sample<'sleep'>[],
): { wokeAt: Instant; seconds: number }[] {
  const edges = samples.flatMap(({ stage, startedAt, endedAt }) => [
    { stage, at: startedAt, step: 1 },
    { stage, at: endedAt, step: -1 },
  ]);
  const nights: { wokeAt: Instant; seconds: number }[] = [];
  const open = { staged: 0, unstaged: 0, awake: 0 };
  let since = toInstant(0);

  for (const { stage, at, step } of sortBy(edges, ['at'])) {
    if (open.staged > 0 || (open.unstaged > 0 && open.awake === 0)) {
      const last = nights.at(-1);
      const sofar =
        last && msBetween(last.wokeAt, since) < NEW_NIGHT_AFTER_MS ? nights.pop() : undefined;
      nights.push({ wokeAt: at, seconds: (sofar?.seconds ?? 0) + secondsBetween(since, at) });
    }
    open[stage] += step;
    since = at;
  }
  return nights;
}
