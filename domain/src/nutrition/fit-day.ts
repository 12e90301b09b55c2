import { minBy, sumBy } from 'es-toolkit';
import type { Helping } from './helpings.ts';
import type { Macros } from './macros.ts';

/** How far a day may be from its targets. */
export const TOLERANCES = { kcal: 0.05, proteinG: 0.1 };

const MAX_PASSES = 6;

export interface Sitting {
  /** Of the day's energy. */
  share: number;
  options: readonly Helping[];
}

/** How far an amount is from its target, where 1 is as far as is allowed. */
export function deviation(field: keyof typeof TOLERANCES, amount: number, targets: Macros): number {
  return (amount - targets[field]) / Math.max(1, targets[field] * TOLERANCES[field]);
}

/** Cheap inside the tolerance, which leaves room for variety, and steep near its edge. */
function penalty(off: number): number {
  return off ** 2 + 200 * Math.max(0, Math.abs(off) - 0.85);
}

/**
 * Chooses a helping for each sitting, no recipe twice. It goes round the sittings, each time taking
 * the helping that best completes the others, until nothing changes. `staleness` is the cost of a recipe.
 */
export function fitDay(
  sittings: readonly Sitting[],
  targets: Macros,
  staleness: ReadonlyMap<string, number>,
): (Helping | undefined)[] {
  const chosen = sittings.map((): Helping | undefined => undefined);

  function bestFor({ share, options }: Sitting, index: number): Helping | undefined {
    // A sitting not yet filled is taken to bring its share.
    const others = (field: keyof Macros): number =>
      sumBy(sittings, (sitting, at) =>
        at === index ? 0 : (chosen[at]?.[field] ?? sitting.share * targets[field]),
      );
    const [kcal, proteinG] = [others('kcal'), others('proteinG')];
    const taken = new Set(chosen.map((helping, at) => at !== index && helping?.recipeId));
    return minBy(
      options.filter(({ recipeId }) => !taken.has(recipeId)),
      (helping) =>
        penalty(deviation('kcal', kcal + helping.kcal, targets)) +
        penalty(deviation('proteinG', proteinG + helping.proteinG, targets)) +
        20 * (helping.kcal / Math.max(1, share * targets.kcal) - 1) ** 2 +
        (staleness.get(helping.recipeId) ?? 0),
    );
  }

  for (let pass = 0; pass < MAX_PASSES; pass += 1) {
    const before = [...chosen];
    sittings.forEach((sitting, index) => (chosen[index] = bestFor(sitting, index)));
    if (chosen.every((helping, index) => helping === before[index])) break;
  }
  return chosen;
}
