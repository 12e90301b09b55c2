import { recipientFields } from '../coaching/assignment.ts';
import { day, list, nothing, record, rowId, text, uuid } from '../contract/fields.ts';
import { claimToBeOrCoach, defineRoute } from '../contract/route.ts';
import { foods } from './food.ts';
import { needsFields } from './needs.ts';
import { recipe } from './recipe.ts';

export const FOUND_FOODS = 20;
export const MAX_QUERY_LENGTH = 80;

export const searchFoods = defineRoute({
  summary: 'Search the bundled food table',
  method: 'GET',
  path: '/api/foods',
  input: record({ query: text(MAX_QUERY_LENGTH) }),
  output: record({ foods: list(foods.schema, FOUND_FOODS) }),
  access: { role: 'any' },
});

export const listRecipes = defineRoute({
  summary: 'List the bundled recipes',
  method: 'GET',
  path: '/api/recipes',
  input: nothing,
  output: record({ recipes: list(recipe, Infinity) }),
  access: { role: 'any' },
});

export const assignMealPlan = defineRoute({
  summary: "Put one of the caller's meal plans in force for their clients, or for themselves",
  method: 'POST',
  path: '/api/meal-templates/:templateId/assignments',
  input: record({
    templateId: rowId,
    /** Made by the caller, so that a repeated request changes nothing. */
    planId: uuid,
    ...recipientFields,
    startDate: day,
  }),
  output: nothing,
  access: {
    role: 'any',
    claims: ({ clientIds }) => clientIds.flatMap(claimToBeOrCoach),
  },
});

export const listAllergies = defineRoute({
  summary: "List the allergies of those of the coach's clients who have a nutrition profile",
  method: 'GET',
  path: '/api/allergies',
  input: nothing,
  output: record({
    clients: list(record({ id: uuid, allergies: needsFields.allergies }), Infinity),
  }),
  access: { role: 'coach' },
});
