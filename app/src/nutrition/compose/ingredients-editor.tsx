import {
  AMOUNT,
  type Ingredient,
  portionGrams,
  withPortions,
} from '@coached/domain/nutrition/food';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useFoodWords } from '../use-food-words.ts';
import { FoodFinder } from './food-finder.tsx';

const styles = StyleSheet.create({ card: { padding: 12 }, buttons: { marginTop: 22 } });

interface Props {
  ingredients: Ingredient[];
  autoFocus?: boolean;
  /** An amount that cannot be read is given as NaN. */
  onChange: (ingredients: Ingredient[]) => void;
}

export function IngredientsEditor({ ingredients, autoFocus, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useFoodWords();
  return (
    <>
      <FoodFinder
        autoFocus={autoFocus}
        onPick={(food) => onChange(withPortions(ingredients, food, 1))}
      />
      {ingredients.map((ingredient) => {
        const { food, grams } = ingredient;
        const { name } = food;
        return (
          <Card key={food.id} role="group" aria-label={name} gap={4} style={styles.card}>
            <Stack gap={0}>
              <Text variant="label">{name}</Text>
              <Caption>{grams > 0 ? words.amount(ingredient) : t('app.none')}</Caption>
            </Stack>
            <Row top>
              <QuantityField
                inForm
                label={t('nutrition.compose.grams')}
                quantity={AMOUNT}
                value={grams}
                onChange={(next = NaN) =>
                  onChange(
                    ingredients.map((each) => (each === ingredient ? { food, grams: next } : each)),
                  )
                }
              />
              <Row style={styles.buttons}>
                <IconButton
                  label={t('nutrition.compose.less', { name })}
                  kind="secondary"
                  icon={Minus}
                  disabled={!(grams > portionGrams(food) / 2)}
                  onPress={() => onChange(withPortions(ingredients, food, -0.5))}
                />
                <IconButton
                  label={t('nutrition.compose.more', { name })}
                  kind="secondary"
                  icon={Plus}
                  onPress={() => onChange(withPortions(ingredients, food, 1))}
                />
                <IconButton
                  label={t('app.remove', { name })}
                  icon={Trash}
                  onPress={() => onChange(ingredients.filter((each) => each !== ingredient))}
                />
              </Row>
            </Row>
          </Card>
        );
      })}
    </>
  );
}
