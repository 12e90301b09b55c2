import { createTableSearch } from '@coached/content/nutrition/foods/foods';
import { recipes } from '@coached/content/nutrition/recipes/recipes';
import * as routes from '@coached/domain/nutrition/routes';
import { once } from 'es-toolkit';
import type { Feature } from '../feature.ts';
import { handle, JsonText } from '../http/handler.ts';
import { writeAs } from '../sync/writer.ts';
import { assignTemplate } from './plans.ts';

const foodSearch = once(createTableSearch);
const allRecipes = once(() => new JsonText(JSON.stringify({ recipes })));

export const nutrition: Feature = {
  handlers: [
    handle(routes.searchFoods, async ({ query }) => ({
      foods: foodSearch()(query, routes.FOUND_FOODS),
    })),

    handle(routes.listRecipes, async () => allRecipes()),

    handle(routes.assignMealPlan, async (input, { services, actor }) => {
      await writeAs(services, actor, (writer) => assignTemplate(writer, actor.userId, input));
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
