import { type Prescription, workSeconds } from '@coached/domain/programs/prescription';
import { sumBy } from 'es-toolkit';
import { WARM_UP_NOTE } from '../programs/warm-ups.ts';
import { unless } from './rule.ts';

const LIGHTER = 0.9;
const HARDER = 1.1;
const MOST_HARD_WEEKS = 6;

interface Demand {
  sets: number;
  seconds: number;
  heaviestPercent: number;
}

function demandOf(week: readonly Prescription[]): Demand {
  const items = week.filter(({ notes }) => notes !== WARM_UP_NOTE);
  return {
    sets: sumBy(items, ({ sets }) => sets),
    seconds: sumBy(items, (item) => item.sets * workSeconds(item)),
    heaviestPercent: Math.max(...items.map(({ percentOfMax = 0 }) => percentOfMax)),
  };
}

/** Takes each week's exercises. The work must grow, and ease off at least every seventh week. */
export function progressionFaults(weeks: readonly Prescription[][]): string[] {
  const [first, ...later] = weeks.map(demandOf);
  if (!first) return ['it has no weeks'];
  const grows = later.some(
    ({ sets, seconds, heaviestPercent }) =>
      sets > first.sets * HARDER ||
      seconds > first.seconds * HARDER ||
      heaviestPercent > first.heaviestPercent,
  );
  const lighterWeeks = later.flatMap(({ seconds }, index) =>
    seconds < (later[index - 1] ?? first).seconds * LIGHTER ? index + 2 : [],
  );
  const hardRuns = [...lighterWeeks, weeks.length + 1].map(
    (week, index) => week - (lighterWeeks[index - 1] ?? 0) - 1,
  );
  return [
    ...unless(grows, 'it never gets harder than its first week'),
    ...unless(lighterWeeks.length > 0, 'it has no lighter week'),
    ...unless(
      Math.max(...hardRuns) <= MOST_HARD_WEEKS,
      `it has over ${MOST_HARD_WEEKS} hard weeks in a row`,
    ),
  ];
}
