import { linesIn, typedLines } from '@coached/domain/contract/lines';
import { notFound } from '@coached/domain/contract/problem';
import { faultIn } from '@coached/domain/contract/validate';
import {
  foodName,
  type Ingredient,
  ingredients as ingredientsSchema,
} from '@coached/domain/nutrition/food';
import { COURSES, helpingOf, type Recipe, recipes } from '@coached/domain/nutrition/recipe';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import { union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useOptions } from '../../strings/use-say.ts';
import { useClient } from '../../sync/use-client.ts';
import { useCommand, useDeleteRow } from '../../sync/use-command.ts';
import { useRow } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { Select } from '../../ui/select.tsx';
import { IngredientsEditor } from '../compose/ingredients-editor.tsx';
import { DishFacts } from '../dish-details.tsx';

const SERVINGS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 16, 24];
const MINUTES = [5, 10, 15, 20, 25, 30, 40, 45, 60, 90, 120, 240];
const methodText = typedLines(recipes.schema.pick(['steps']), 'steps');

function RecipeEditor({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const run = useCommand();
  const scope = accountScope(useClient().userId);
  const deleteRecipe = useDeleteRow(scope, 'recipes');
  // Holds an amount that is still being typed, which the stored recipe cannot.
  const [typed, setTyped] = useState<Ingredient[]>();
  const courses = useOptions(COURSES, (each) => `nutrition.courses.${each}`);
  const servings = union(SERVINGS, [recipe.servings]).map((count) => ({
    value: count,
    label: t('nutrition.dish.servings', { count }),
  }));
  const minutes = union(MINUTES, [recipe.minutes]).map((count) => ({
    value: count,
    label: t('units.minutes', { count }),
  }));
  const edit = (fields: Edit<'recipes'>): void =>
    run((command) => command.edit(scope, 'recipes', recipe.id, fields));

  function changeIngredients(ingredients: Ingredient[]): void {
    setTyped(ingredients);
    if (!faultIn(ingredientsSchema, ingredients)) edit({ ingredients });
  }

  function remove(): void {
    go.back();
    deleteRecipe(recipe, recipe.name);
  }

  return (
    <DetailScreen title={recipe.name} subtitle={t('nutrition.savesItself')} width="form">
      <Card>
        <SavedText
          label={t('nutrition.compose.name')}
          schema={foodName}
          value={recipe.name}
          onSave={(name) => edit({ name })}
        />
        <Row wrap>
          <Select
            label={t('nutrition.recipe.course')}
            options={courses}
            value={recipe.course}
            onChange={(course) => edit({ course })}
          />
          <Select
            label={t('nutrition.recipe.servings')}
            options={servings}
            value={recipe.servings}
            onChange={(count) => edit({ servings: count })}
          />
          <Select
            label={t('nutrition.recipe.minutes')}
            options={minutes}
            value={recipe.minutes}
            onChange={(count) => edit({ minutes: count })}
          />
        </Row>
        <SavedText
          label={t('nutrition.recipe.steps')}
          multiline
          numberOfLines={6}
          schema={methodText}
          value={recipe.steps.join('\n')}
          onSave={(lines) => edit({ steps: linesIn(lines) })}
        />
      </Card>
      <Card title={t('nutrition.dish.ingredients')}>
        <IngredientsEditor ingredients={typed ?? recipe.ingredients} onChange={changeIngredients} />
      </Card>
      {recipe.ingredients.length > 0 && (
        <Card title={t('nutrition.recipe.perServing')}>
          <DishFacts dish={helpingOf(recipe, 1)} />
        </Card>
      )}
      <Button label={t('nutrition.recipe.delete')} kind="danger" onPress={remove} />
    </DetailScreen>
  );
}

export function RecipeScreen({ recipeId }: { recipeId: string }): ReactNode {
  const recipe = useRow(accountScope(useClient().userId), 'recipes', recipeId);
  return recipe ? <RecipeEditor key={recipeId} recipe={recipe} /> : <DeadEnd problem={notFound} />;
}
