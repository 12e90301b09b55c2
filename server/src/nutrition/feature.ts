import { createTableSearch } from '@coached/content/nutrition/foods/foods';
import { recipes } from '@coached/content/nutrition/recipes/recipes';
import { noAccess, Refusal } from '@coached/domain/contract/problem';
import * as routes from '@coached/domain/nutrition/routes';
import { once } from 'es-toolkit';
import { holdAssignment } from '../coaching/held.ts';
import type { Feature } from '../feature.ts';
import { handle, JsonText } from '../http/handler.ts';
import { writeAs } from '../sync/writer.ts';
import { readMealTemplate } from './plans.ts';

const foodSearch = once(createTableSearch);
const allRecipes = once(() => new JsonText(JSON.stringify({ recipes })));

export const nutrition: Feature = {
  handlers: [
    handle(routes.searchFoods, async ({ query }) => ({
      foods: foodSearch()(query, routes.FOUND_FOODS),
    })),

    handle(routes.listRecipes, async () => allRecipes()),

    handle(routes.assignMealPlan, async (input, { services, actor }) => {
      const { templateId: sourceId, planId, startDate, clientIds, inviteIds = [] } = input;
      await writeAs(services, actor, async (writer) => {
        const template = await readMealTemplate(writer.db, actor.userId, sourceId, planId);
        if (!template) throw new Refusal(noAccess);
        for (const clientId of clientIds) await template.give(writer, clientId, startDate);
        await holdAssignment(writer.db, actor.userId, inviteIds, {
          kind: 'mealPlan',
          sourceId,
          title: template.title,
          startDate,
        });
      });
      return {};
    }),

    handle(routes.listAllergies, async (_, { services, actor }) => ({
      clients: await services.db
        .selectFrom('profiles')
        .innerJoin('nutritionProfiles', 'nutritionProfiles.scope', 'profiles.scope')
        .select(['profiles.id', 'allergies'])
        .where('coachId', '=', actor.userId)
        .execute(),
    })),
  ],
};
