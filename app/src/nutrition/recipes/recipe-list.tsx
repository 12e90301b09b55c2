import {
  helpingOf,
  NEW_RECIPE,
  type Recipe,
  recipesMatching,
} from '@coached/domain/nutrition/recipe';
import { accountScope } from '@coached/domain/sync/scope';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { NewButton } from '../../ui/new-button.tsx';
import { Pill } from '../../ui/pill.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useFound } from '../../ui/use-found.ts';
import { DishDetails } from '../dish-details.tsx';
import { useFoodWords } from '../use-food-words.ts';
import { useRecipes } from './use-recipes.tsx';

export function RecipeList(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const words = useFoodWords();
  const scope = accountScope(client.userId);
  const own = useRows(scope, 'recipes');
  const { recipes, waiting } = useRecipes();
  const [query, setQuery] = useState('');
  const [open, setOpen] = useState<Recipe>();
  const matches = recipesMatching(recipes ?? own, query);
  useFound(query, matches.length);

  async function create(recipe: Omit<Recipe, 'id'>): Promise<void> {
    const id = client.newId();
    await client.command((command) => command.create(scope, 'recipes', { ...recipe, id }));
    setOpen(undefined);
    go.to('Recipe', { recipeId: id });
  }

  return (
    <>
      <SearchField
        label={t('nutrition.compose.searchRecipes')}
        value={query}
        onChangeText={setQuery}
      />
      <List
        header={
          <NewButton
            label={t('nutrition.recipe.new')}
            onCreate={(name) => create({ ...NEW_RECIPE, name })}
          />
        }
        items={matches}
        empty={
          recipes ? (
            <Empty icon={SearchX} tone="neutral" title={t('nutrition.recipe.noMatch')} />
          ) : null
        }
        footer={!recipes && waiting}
        renderItem={(recipe) => (
          <ListRow
            title={recipe.name}
            detail={facts(
              t('units.minutes', { count: recipe.minutes }),
              words.dish(helpingOf(recipe, 1)),
            )}
            trailing={own.includes(recipe) ? <Pill label={t('programs.yours')} /> : undefined}
            onPress={() =>
              own.includes(recipe) ? go.to('Recipe', { recipeId: recipe.id }) : setOpen(recipe)
            }
          />
        )}
      />
      {open && (
        <Dialog
          title={open.name}
          onClose={() => setOpen(undefined)}
          actions={
            <Button label={t('programs.copyAndEdit')} grow onPress={() => attempt(create(open))} />
          }
        >
          <DishDetails dish={helpingOf(open, 1)} />
        </Dialog>
      )}
    </>
  );
}
