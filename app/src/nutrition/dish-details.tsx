import { contentsOf, type Dish } from '@coached/domain/nutrition/dish';
import { ALLERGENS } from '@coached/domain/nutrition/food';
import { strictestDiet } from '@coached/domain/nutrition/needs';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { Steps } from '../ui/steps.tsx';
import { SCROLLS_BY_KEYBOARD } from '../ui/tab-order';
import { Caption, Text } from '../ui/text.tsx';
import { useFoodWords } from './use-food-words.ts';

/** What is computed from a dish's ingredients: its macros, diet and allergens. */
export function DishFacts({ dish }: { dish: Dish }): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  const { traits, isKnown } = contentsOf(dish.ingredients);
  const allergens = ALLERGENS.filter((allergen) => traits.includes(allergen));
  const diet = strictestDiet(dish);
  return (
    <Stack gap={8}>
      <Row wrap>
        {dish.recipe && (
          <Pill icon={Clock} label={t('units.minutes', { count: dish.recipe.minutes })} />
        )}
        {dish.recipe && (
          <Pill label={t('nutrition.dish.servings', { count: dish.recipe.servings })} />
        )}
        {diet !== 'omnivore' && <Pill tone="accent" label={t(`nutrition.diets.${diet}`)} />}
      </Row>
      {words.dish(dish) !== '' && <Text variant="label">{words.dish(dish)}</Text>}
      {allergens.length > 0 && (
        <Caption>{t('nutrition.dish.contains', { traits: words.traits(allergens) })}</Caption>
      )}
      {isKnown && allergens.length === 0 && <Caption>{t('nutrition.dish.containsNone')}</Caption>}
      {!isKnown && <Caption>{t('nutrition.dish.unchecked')}</Caption>}
    </Stack>
  );
}

export function DishDetails({ dish }: { dish: Dish }): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  const steps = dish.recipe?.steps ?? [];
  return (
    <Stack gap={20} {...SCROLLS_BY_KEYBOARD}>
      <DishFacts dish={dish} />
      {dish.ingredients.length > 0 && (
        <Stack gap={8}>
          <Text variant="strong" level={3}>
            {t('nutrition.dish.ingredients')}
          </Text>
          {dish.ingredients.map((ingredient) => (
            <Row key={ingredient.food.id}>
              <Text grow>{ingredient.food.name}</Text>
              <Caption figures>{words.amount(ingredient)}</Caption>
            </Row>
          ))}
        </Stack>
      )}
      {steps.length > 0 && (
        <Stack gap={8}>
          <Text variant="strong" level={3}>
            {t('nutrition.dish.method')}
          </Text>
          <Steps steps={steps} />
        </Stack>
      )}
    </Stack>
  );
}
