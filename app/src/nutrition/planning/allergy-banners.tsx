import type { Allergen } from '@coached/domain/nutrition/food';
import { type AllergyWarning, allergyWarnings, type Meal } from '@coached/domain/nutrition/plan';
import { partition, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { useFoodWords } from '../use-food-words.ts';

export interface Eater {
  id: string;
  name: string;
  allergies: Allergen[];
}

function dishesIn(warnings: AllergyWarning[]): string {
  return warnings.map(({ dishName }) => dishName).join('; ');
}

/** Names the meals of a plan that meet one person's allergies, and those that could not be checked. */
export function AllergyBanners({
  eater: { name, allergies },
  meals,
}: {
  eater: Eater;
  meals: Meal[];
}): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  const [met, unchecked] = partition(
    allergyWarnings(meals, allergies),
    ({ allergens }) => allergens.length > 0,
  );
  const allergens = words.traits(uniq(met.flatMap((warning) => warning.allergens)));
  return (
    <>
      {met.length > 0 && (
        <Banner
          tone="red"
          text={t('nutrition.plan.allergy', { name, allergens, dishes: dishesIn(met) })}
        />
      )}
      {unchecked.length > 0 && (
        <Banner
          tone="gold"
          text={t('nutrition.plan.uncheckedFor', { name, dishes: dishesIn(unchecked) })}
        />
      )}
    </>
  );
}
