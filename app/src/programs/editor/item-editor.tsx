import {
  movedItem,
  PRESCRIBED_QUANTITIES,
  prescribedFields,
  type Prescription,
  withField,
} from '@coached/domain/programs/prescription';
import { LIBRARY } from '@coached/domain/sync/scope';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExercises } from '../../exercises/use-exercises.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

const styles = StyleSheet.create({ card: { padding: 12, paddingTop: 4 } });

export type ChangeItems = (change: (items: Prescription[]) => Prescription[]) => void;

interface Props {
  item: Prescription;
  isFirst: boolean;
  isLast: boolean;
  changeItems: ChangeItems;
}

export function ItemEditor({ item, isFirst, isLast, changeItems }: Props): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const exercise = useExercises(LIBRARY).get(item.exerciseId);
  if (!exercise) return null;
  const { name } = exercise;
  const move = (by: number): void => changeItems((items) => movedItem(items, item.id, by));
  return (
    <Card role="group" aria-label={name} gap={0} style={styles.card}>
      <Row gap={0}>
        <Text variant="label" grow>
          {name}
        </Text>
        <IconButton
          label={t('app.moveUp', { name })}
          icon={ArrowUp}
          disabled={isFirst}
          onPress={() => move(-1)}
        />
        <IconButton
          label={t('app.moveDown', { name })}
          icon={ArrowDown}
          disabled={isLast}
          onPress={() => move(1)}
        />
        <IconButton
          label={t('app.remove', { name })}
          icon={Trash}
          onPress={() => changeItems((items) => items.filter(({ id }) => id !== item.id))}
        />
      </Row>
      <Row top>
        {prescribedFields(exercise).map((field) => (
          <QuantityField
            key={field}
            label={t(`programs.editor.fields.${field}`, {
              unit: amounts.symbol(PRESCRIBED_QUANTITIES[field].dimension),
            })}
            quantity={PRESCRIBED_QUANTITIES[field]}
            value={item[field]}
            optional={field !== 'sets' && field !== 'restSeconds'}
            onChange={(value) =>
              changeItems((items) =>
                items.map((each) => (each.id === item.id ? withField(each, field, value) : each)),
              )
            }
          />
        ))}
      </Row>
    </Card>
  );
}
