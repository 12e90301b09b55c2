import { button, field, group } from '../../harness/steps.ts';
import type { Scene } from '../../screens/scene.ts';
import { pickFood } from './steps.ts';

const BUILDER = '/meal-plans/ana-kovac-meals';

export const scenes: Record<string, Scene> = {
  diary: { as: 'demoClient', path: '/meals', shows: 'Protein' },
  empty: { as: 'newClient', path: '/meals', shows: 'No meal plan yet' },
  recipe: {
    as: 'demoClient',
    path: '/meals',
    act: (page) => group(page, 'Dinner').getByRole('button').click(),
    shows: 'Ingredients',
  },
  'log-food': {
    as: 'newClient',
    path: '/meals',
    async act(page) {
      await button(page, 'Log food').click();
      await pickFood(page, 'oats', /^Oats, dry/);
      await field(page, 'Search foods').fill('blueberries raw');
    },
    shows: /^Food data/,
  },
  shopping: { as: 'demoClient', path: '/meals/shopping', shows: 'Vegetables and herbs' },
  'profile-failing': {
    as: 'newClient',
    path: '/draft-meal-plan',
    act: (page) => button(page, 'Draft the week').click(),
    shows: 'Choose one.',
  },
  plans: { as: 'demoCoach', path: '/nutrition', shows: 'Meals for Dev Patel' },
  recipes: { as: 'newCoach', path: '/nutrition/recipes', shows: 'Blueberry overnight oats' },
  'recipe-editor': {
    as: 'newCoach',
    path: '/nutrition/recipes',
    async act(page) {
      await button(page, /^Apple and walnut porridge/).click();
      await button(page, 'Copy and edit').click();
    },
    shows: 'Saves as you go',
  },
  builder: { as: 'demoCoach', path: BUILDER, shows: 'Monday' },
  targets: {
    as: 'demoCoach',
    path: BUILDER,
    act: (page) => button(page, 'Targets and diet').click(),
    shows: 'Plan name',
  },
  assign: { as: 'demoCoach', path: `${BUILDER}/assign`, shows: 'Start date' },
  review: {
    as: 'demoCoach',
    path: ({ demo }) => `/clients/${demo.members[0].id}/meals`,
    shows: 'Last 14 days, in kcal',
  },
  imported: {
    as: 'demoCoach',
    path: ({ demo }) => `/diary/${demo.members[10].id}/${demo.members[10].today}`,
    shows: 'Logged',
  },
};
