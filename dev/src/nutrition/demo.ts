import { everydayFood } from '@coached/content/nutrition/foods/foods';
import { recipes } from '@coached/content/nutrition/recipes/recipes';
import { mealKey } from '@coached/domain/nutrition/diary';
import { dishOfFoods, macrosOf } from '@coached/domain/nutrition/dish';
import { withPortions } from '@coached/domain/nutrition/food';
import { macrosFrom } from '@coached/domain/nutrition/macros';
import { type Needs, USUAL_NEEDS } from '@coached/domain/nutrition/needs';
import {
  type MealPlan,
  mealsOn,
  NEW_TEMPLATE,
  planOn,
  templateMealOf,
} from '@coached/domain/nutrition/plan';
import type { NutritionProfile } from '@coached/domain/nutrition/profile';
import { tailorWeek } from '@coached/domain/nutrition/tailor';
import { proposeTargets } from '@coached/domain/nutrition/targets';
import { type Change, createRow } from '@coached/domain/sync/change';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addDays, type Day, daysFrom, weekdayOf } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { readMealTemplate } from '@coached/server/nutrition/plans';
import { readRow, readRows } from '@coached/server/sync/read';
import { writeScopes } from '@coached/server/sync/writer';
import { kebabCase } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { emailOf } from '../demo/people.ts';
import { at, commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';

const DIARY_DAYS = 21;

interface Eater {
  body: Pick<NutritionProfile, 'heightCm' | 'birthYear' | 'sex'>;
  needs?: Partial<Needs>;
  /** They keep their diary in another app. */
  imports?: true;
}

const EATERS: Record<string, Eater> = {
  'Ana Kovač': {
    body: { heightCm: 168, birthYear: 1992, sex: 'female' },
    needs: { dislikes: 'olives' },
  },
  'Dev Patel': {
    body: { heightCm: 178, birthYear: 1997, sex: 'male' },
    needs: { diet: 'vegetarian', allergies: ['peanut'], mealsPerDay: 5 },
  },
  'Karim Haddad': { body: { heightCm: 181, birthYear: 1983, sex: 'male' }, imports: true },
};

async function planMeals({ services, coachId }: Demo, member: Member, eater: Eater): Promise<void> {
  const { id, weightKg, today } = member;
  const needs = { ...USUAL_NEEDS, ...eater.needs };
  const profile = {
    id,
    weightKg,
    activity: 'moderate',
    pregnant: false,
    ...eater.body,
    ...needs,
  } as const;
  const templateId = kebabCase(emailOf(member).replace(/@.*/, ' meals'));
  const { targets } = proposeTargets(profile, member.goal, today);
  const template = {
    ...NEW_TEMPLATE,
    ...needs,
    id: templateId,
    title: `Meals for ${member.name}`,
    targets,
  };
  const random = seededRandom(member.name);
  const { meals } = eater.imports
    ? { meals: [] }
    : tailorWeek(recipes, template, () => random.integer(0, 999) / 1000);
  await commit(services, accountScope(coachId), [
    createRow('mealTemplates', template),
    ...meals.map((meal) => createRow('templateMeals', templateMealOf(templateId, meal))),
  ]);
  const startDate = addDays(today, -DIARY_DAYS);
  await writeScopes(
    at(services, instantAt(member.timezone, startDate, '00:00')),
    [clientScope(id)],
    async (writer) =>
      (await readMealTemplate(writer.db, coachId, templateId))?.give(writer, id, startDate),
  );
  await commit(services, clientScope(id), [createRow('nutritionProfiles', profile)]);
}

function eat(member: Member, eater: Eater, plan: MealPlan, date: Day): Change[] {
  const random = seededRandom(`${member.name} eats ${date}`);
  if (eater.imports) {
    const totals = macrosFrom((field) =>
      Math.round((plan.targets[field] * random.integer(98, 112)) / 100),
    );
    return [
      createRow('nutritionEntries', {
        id: `myfitnesspal:${date}`,
        date,
        source: 'myfitnesspal',
        ...totals,
      }),
    ];
  }
  const ticks = mealsOn(plan.meals, weekdayOf(date))
    .filter(
      ({ slot }) =>
        slot === 'breakfast' || (date < member.today && random.chance(member.diligence * 0.9)),
    )
    .map(({ slot, dish }) =>
      createRow('mealTicks', {
        id: mealKey(date, slot),
        date,
        slot,
        name: dish.name,
        ...macrosOf(dish),
      }),
    );
  const treat = everydayFood(
    random.pick(['apple', 'banana', 'pizza', 'iceCream', 'almonds', 'wine']) ?? 'apple',
  );
  const entry = createRow('foodEntries', {
    id: newId(),
    date,
    dish: dishOfFoods(withPortions([], treat, 1)),
  });
  return random.chance(0.5) ? [...ticks, entry] : ticks;
}

async function catchUp(demo: Demo, member: Member, eater: Eater): Promise<void> {
  const { db } = demo.services;
  const scope = clientScope(member.id);
  if (!(await readRow(db, scope, 'nutritionProfiles', member.id)))
    await planMeals(demo, member, eater);
  const plans = await readRows(db, scope, 'mealPlans');
  const recorded = await readRows(db, scope, eater.imports ? 'nutritionEntries' : 'mealTicks');
  const since = addDays(member.today, -DIARY_DAYS);
  const last = recorded.map(({ date }) => date).reduce(later, since);
  const changes = daysFrom(since, DIARY_DAYS + 1).flatMap((date) => {
    const plan = planOn(plans, date);
    return plan && date > last ? eat(member, eater, plan, date) : [];
  });
  await commit(demo.services, scope, changes);
}

export async function keepFoodDiaries(demo: Demo): Promise<void> {
  for (const member of demo.members) {
    const eater = EATERS[member.name];
    if (eater) await catchUp(demo, member, eater);
  }
}
