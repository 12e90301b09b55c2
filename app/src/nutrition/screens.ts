import Utensils from 'lucide-react-native/icons/utensils';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { ClientDayScreen, MealsScreen } from './meals-screen.tsx';
import { AssignMealPlanScreen } from './planning/assign-screen.tsx';
import { BuilderScreen } from './planning/builder-screen.tsx';
import { MealPlansScreen } from './planning/meal-plans-screen.tsx';
import { DraftScreen, ProfileScreen } from './planning/profile-screen.tsx';
import { RecipeScreen } from './recipes/recipe-screen.tsx';

export const mealsTab = defineTab({
  path: 'meals/:section?',
  title: 'nutrition.meals',
  role: 'client',
  icon: Utensils,
  builtAhead: true,
  getComponent: () => MealsScreen,
});

export const mealPlansTab = defineTab({
  path: 'nutrition/:section?',
  title: 'nutrition.mealPlans',
  role: 'coach',
  icon: Utensils,
  getComponent: () => MealPlansScreen,
});

const planning = ['Meals', 'MealPlans'];
const personal = ['Meals', 'Clients'];

export const nutritionScreens = {
  ClientMeals: defineScreen({
    path: 'diary/:clientId/:date',
    role: 'coach',
    under: personal,
    getComponent: () => ClientDayScreen,
  }),
  NutritionProfile: defineScreen({
    path: 'nutrition-profile',
    under: personal,
    getComponent: () => ProfileScreen,
  }),
  DraftMealPlan: defineScreen({
    path: 'draft-meal-plan',
    under: personal,
    getComponent: () => DraftScreen,
  }),
  MealPlanBuilder: defineScreen({
    path: 'meal-plans/:templateId',
    under: planning,
    getComponent: () => BuilderScreen,
  }),
  AssignMealPlan: defineScreen({
    path: 'meal-plans/:templateId/assign',
    under: planning,
    getComponent: () => AssignMealPlanScreen,
  }),
  Recipe: defineScreen({
    path: 'recipes/:recipeId',
    under: planning,
    getComponent: () => RecipeScreen,
  }),
};
