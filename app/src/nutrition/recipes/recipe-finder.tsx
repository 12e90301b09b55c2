import type { Dish } from '@coached/domain/nutrition/dish';
import { helpingOf, recipesMatching } from '@coached/domain/nutrition/recipe';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/chips.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Caption } from '../../ui/text.tsx';
import { useFound } from '../../ui/use-found.ts';
import { DishChoices } from '../dish-choices.tsx';
import { useRecipes } from './use-recipes.tsx';

const SHOWN_RECIPES = 15;
const SERVINGS = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function RecipeFinder({ onPick }: { onPick: (dish: Dish) => void }): ReactNode {
  const { t } = useTranslation();
  const { recipes, waiting } = useRecipes();
  const [query, setQuery] = useState('');
  const [servings, setServings] = useState(1);
  const matches = recipes && recipesMatching(recipes, query).slice(0, SHOWN_RECIPES);
  useFound(query, matches?.length);
  if (!matches) return waiting;
  const sizes = SERVINGS.map((value) => ({ value, label: t('nutrition.figure', { value }) }));
  return (
    <>
      <SearchField
        label={t('nutrition.compose.searchRecipes')}
        value={query}
        onChangeText={setQuery}
      />
      <ChoiceField
        label={t('nutrition.recipe.servings')}
        even
        options={sizes}
        value={servings}
        onChange={setServings}
      />
      <DishChoices dishes={matches.map((recipe) => helpingOf(recipe, servings))} onPick={onPick} />
      {matches.length === 0 && <Caption>{t('nutrition.recipe.noMatch')}</Caption>}
    </>
  );
}
