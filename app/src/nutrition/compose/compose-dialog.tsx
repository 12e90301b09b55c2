import { faultIn } from '@coached/domain/contract/validate';
import { type Dish, dish as dishSchema, dishOfFoods } from '@coached/domain/nutrition/dish';
import { numbersForm } from '@coached/domain/nutrition/forms';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { announce } from '../../ui/announce';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FormText, useSchemaForm } from '../../ui/form.tsx';
import { TextField } from '../../ui/input.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { RecipeFinder } from '../recipes/recipe-finder.tsx';
import { useShowsNumbers } from '../use-diary.ts';
import { useFoodWords } from '../use-food-words.ts';
import { IngredientsEditor } from './ingredients-editor.tsx';
import { KeptDishes } from './kept-dishes.tsx';
import { MacroFields } from './macro-fields.tsx';

const WAYS = ['foods', 'kept', 'recipes', 'numbers'] as const;

interface Props {
  title: string;
  /** The dish that is being changed. */
  from?: Dish;
  onDone: (dish: Dish) => Promise<void>;
  onClose: () => void;
}

/** Makes a dish in any of four ways: from foods, from what was kept, from a recipe, or from plain numbers. */
export function ComposeDialog({ title, from, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const words = useFoodWords();
  const showsNumbers = useShowsNumbers();
  const ways = useOptions(
    WAYS.filter((each) => showsNumbers || each !== 'numbers'),
    (each) => `nutrition.compose.${each}`,
  );
  const [way, setWay] = useState<(typeof WAYS)[number]>(
    from?.typed && showsNumbers ? 'numbers' : 'foods',
  );
  const [ingredients, setIngredients] = useState(from?.ingredients ?? []);
  const [name, setName] = useState(
    from && from.name !== dishOfFoods(from.ingredients).name ? from.name : '',
  );
  const numbers = useSchemaForm(numbersForm, {
    name: from?.name ?? '',
    typed: from?.typed ?? { proteinG: 0, carbsG: 0, fatG: 0 },
  });
  const ofFoods = { ...dishOfFoods(ingredients, name), recipe: from?.recipe };

  const finish = (dish: Dish): void =>
    attempt(
      onDone(dish)
        .then(() => announce(t('app.finished', { action: title })))
        .then(onClose),
    );
  const submit =
    way === 'foods'
      ? () => finish(ofFoods)
      : () => void numbers.handleSubmit((values) => finish({ ...values, ingredients: [] }))();
  const isBlocked =
    way === 'foods' && (ingredients.length === 0 || faultIn(dishSchema, ofFoods) !== undefined);
  const action = (
    <Button
      label={t(from ? 'app.save' : 'nutrition.compose.add')}
      kind="primary"
      grow
      disabled={isBlocked}
      onPress={submit}
    />
  );

  return (
    <Dialog
      title={title}
      tall
      onClose={onClose}
      actions={way === 'foods' || way === 'numbers' ? action : undefined}
    >
      <Segmented label={t('nutrition.compose.ways')} options={ways} value={way} onChange={setWay} />
      {way === 'foods' && (
        <IngredientsEditor
          ingredients={ingredients}
          autoFocus={ingredients.length === 0}
          onChange={setIngredients}
        />
      )}
      {way === 'foods' && ingredients.length > 1 && (
        <TextField
          label={t('nutrition.compose.optionalName')}
          value={name}
          maxLength={100}
          onChangeText={setName}
        />
      )}
      {way === 'foods' && !isBlocked && <Text variant="label">{words.dish(ofFoods)}</Text>}
      {way === 'kept' && <KeptDishes onPick={finish} />}
      {way === 'recipes' && <RecipeFinder onPick={finish} />}
      {way === 'numbers' && (
        <>
          <FormText control={numbers.control} name="name" label={t('nutrition.compose.name')} />
          <MacroFields control={numbers.control} nameOf={(field) => `typed.${field}`} />
        </>
      )}
    </Dialog>
  );
}
