import { maxBy, sumBy } from 'es-toolkit';
import { type Message, message } from '../strings/message.ts';
import { WEEKDAYS } from '../time/day.ts';
import { macrosOf } from './dish.ts';
import { deviation, fitDay } from './fit-day.ts';
import { helpingsOf } from './helpings.ts';
import { RESTRICTIONS, suitable, testsFor } from './needs.ts';
import { type Brief, type Meal, targetsOn } from './plan.ts';
import { COURSES, type Recipe } from './recipe.ts';
import { courseOf, dayShape } from './slots.ts';

export const MAX_TIMES_A_WEEK = 4;
const REPEAT_COST = 6;
const WHIM_COST = 4;

export interface Tailored {
  /** The closest week that was found. It never breaks the diet, an allergy or a dislike. */
  meals: Meal[];
  /** Names the demand that could not be met, if any. */
  unmet?: Message;
}

/** Names the first restriction that leaves too few recipes for a varied week. */
function shortage(recipes: readonly Recipe[], brief: Brief): Message | undefined {
  const tests = testsFor(brief);
  const courses = dayShape(brief.mealsPerDay).map(({ slot }) => courseOf(slot));
  let left = recipes;
  for (const restriction of RESTRICTIONS) {
    left = left.filter(tests[restriction]);
    for (const course of COURSES) {
      const needed =
        (courses.filter((each) => each === course).length * WEEKDAYS.length) / MAX_TIMES_A_WEEK;
      if (left.filter((recipe) => recipe.course === course).length < needed)
        return message(`nutrition.unmet.${restriction}`);
    }
  }
  return undefined;
}

/** Names the target that the week misses by most. */
function miss(meals: readonly Meal[], brief: Brief): Message | undefined {
  const misses = WEEKDAYS.flatMap((weekday) =>
    (['kcal', 'proteinG'] as const).map((field) => {
      const amount = sumBy(meals, (meal) =>
        meal.weekday === weekday ? macrosOf(meal.dish)[field] : 0,
      );
      return { field, amount, off: deviation(field, amount, targetsOn(brief, weekday)) };
    }),
  );
  const worst = maxBy(misses, ({ off }) => Math.abs(off));
  if (!worst || Math.abs(worst.off) <= 1) return undefined;
  return message(`nutrition.unmet.${worst.field}.${worst.off < 0 ? 'tooHigh' : 'tooLow'}`, {
    amount: Math.round(worst.amount),
  });
}

/** Drafts a week: each day within 5 % of its energy and 10 % of its protein. `random` is as `Math.random`. */
export function tailorWeek(
  recipes: readonly Recipe[],
  brief: Brief,
  random: () => number,
): Tailored {
  const unmet = shortage(recipes, brief);
  if (unmet) return { meals: [], unmet };
  const menu = suitable(recipes, brief).map((recipe) => ({
    ...recipe,
    helpings: helpingsOf(recipe),
    uses: 0,
  }));
  const shape = dayShape(brief.mealsPerDay);

  const meals = WEEKDAYS.flatMap((weekday) => {
    const available = menu.filter(({ uses }) => uses < MAX_TIMES_A_WEEK);
    const staleness = new Map(
      available.map(({ id, uses }) => [id, uses * REPEAT_COST + random() * WHIM_COST]),
    );
    const sittings = shape.map(({ slot, share }) => ({
      share,
      options: available
        .filter(({ course }) => course === courseOf(slot))
        .flatMap(({ helpings }) => helpings),
    }));
    const helpings = fitDay(sittings, targetsOn(brief, weekday), staleness);
    for (const recipe of available)
      if (helpings.some((helping) => helping?.recipeId === recipe.id)) recipe.uses += 1;
    return shape.flatMap(({ slot }, index) =>
      helpings[index] ? { weekday, slot, dish: helpings[index].dish } : [],
    );
  });
  return { meals, unmet: miss(meals, brief) };
}
