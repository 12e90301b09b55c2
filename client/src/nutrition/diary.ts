import type { DayMeal, NutritionDay } from '@coached/domain/nutrition/day';
import { mealKey } from '@coached/domain/nutrition/diary';
import { type Dish, macrosOf } from '@coached/domain/nutrition/dish';
import { clientScope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';
import type { Command } from '../sync/command.ts';

/** What a person can record about one day's eating. Each works offline. */
export interface DayDiary {
  toggleEaten(meal: DayMeal): Promise<void>;
  /** With no dish, the planned one comes back. */
  swap(meal: DayMeal, dish?: Dish): Promise<void>;
  log(dishes: Dish[]): Promise<void>;
  putEntry(id: string, dish: Dish): Promise<void>;
  removeEntry(id: string): Promise<void>;
}

export function dayDiary(client: Client, { date, plan }: NutritionDay): DayDiary {
  const scope = clientScope(client.userId);

  function tick(command: Command, { slot, dish }: DayMeal): void {
    command.create(scope, 'mealTicks', {
      id: mealKey(date, slot),
      date,
      slot,
      name: dish.name,
      ...macrosOf(dish),
    });
  }

  return {
    toggleEaten: (meal) =>
      client.command((command) =>
        meal.eaten
          ? command.delete(scope, 'mealTicks', mealKey(date, meal.slot))
          : tick(command, meal),
      ),
    swap: ({ slot }, dish) =>
      client.command((command) => {
        const id = mealKey(date, slot);
        if (dish && plan)
          command.create(scope, 'mealSwaps', { id, date, slot, planId: plan.id, dish });
        else command.delete(scope, 'mealSwaps', id);
      }),
    log: (dishes) =>
      client.command((command) => {
        for (const dish of dishes)
          command.create(scope, 'foodEntries', { id: client.newId(), date, dish });
      }),
    putEntry: (id, dish) =>
      client.command((command) => command.create(scope, 'foodEntries', { id, date, dish })),
    removeEntry: (id) => client.command((command) => command.delete(scope, 'foodEntries', id)),
  };
}
