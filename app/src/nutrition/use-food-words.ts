import { type Dish, macrosOf } from '@coached/domain/nutrition/dish';
import type { Ingredient, Trait } from '@coached/domain/nutrition/food';
import { type Macros, macrosFrom } from '@coached/domain/nutrition/macros';
import { useTranslation } from 'react-i18next';
import { facts } from '../strings/facts.ts';
import { useAmounts } from '../units/use-amounts.ts';
import { useShowsNumbers } from './use-diary.ts';

interface FoodWords {
  /** These three are empty where the numbers are hidden. */
  macros(macros: Macros): string;
  dish(dish: Pick<Dish, 'ingredients' | 'typed'>): string;
  kcal(macros: Macros): string;
  /** By weight, and in portions too where it comes to a round number of them. */
  amount(ingredient: Ingredient): string;
  traits(traits: readonly Trait[]): string;
}

export function useFoodWords(): FoodWords {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const isShown = useShowsNumbers();
  const macros = (of: Macros): string =>
    isShown
      ? t(
          'nutrition.macroLine',
          macrosFrom((field) => Math.round(of[field])),
        )
      : '';
  return {
    macros,
    dish: (dish) => macros(macrosOf(dish)),
    kcal: ({ kcal }) => (isShown ? amounts.full(kcal, 'energy', 0) : ''),
    amount({ food: { portion }, grams }) {
      const weight = amounts.full(grams, 'food', 1);
      const count = portion ? grams / portion.grams : NaN;
      if (!portion || !Number.isInteger(count * 2)) return weight;
      return facts(
        count === 1
          ? portion.label
          : t('nutrition.dish.portions', { count, label: portion.label.replace(/^1 /, '') }),
        weight,
      );
    },
    traits: (traits) =>
      traits.map((trait) => t(`nutrition.traits.${trait}`).toLowerCase()).join(', '),
  };
}
