import type { Dish } from '@coached/domain/nutrition/dish';
import type { ReactNode } from 'react';
import { Card } from '../ui/card.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useFoodWords } from './use-food-words.ts';

interface Props {
  title?: string;
  dishes: readonly Dish[];
  onPick: (dish: Dish) => void;
}

export function DishChoices({ title, dishes, onPick }: Props): ReactNode {
  const words = useFoodWords();
  if (dishes.length === 0) return null;
  return (
    <Card flush title={title}>
      {dishes.map((dish) => (
        <ListRow
          key={dish.recipe?.id ?? dish.name}
          title={dish.name}
          detail={words.dish(dish)}
          onPress={() => onPick(dish)}
        />
      ))}
    </Card>
  );
}
