import type { Prescription } from '@coached/domain/programs/prescription';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnExercises } from '../../../exercises/use-own-exercises.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Box } from '../../../ui/elements';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { makeStyles, useIsWide } from '../../../ui/theme.ts';
import { useBlockTags } from '../../use-block-tags.ts';
import type { ChangeItems } from '../builder.ts';
import { ItemDialog } from './item-dialog.tsx';
import { NotationInput } from './notation-input.tsx';

const useStyles = makeStyles((colors) => ({
  row: { marginRight: -10 },
  notation: { color: colors.muted },
  dense: { minHeight: 24, fontSize: 13 },
}));

interface ItemProps {
  item: Prescription;
  /** All of its day's. */
  items: Prescription[];
  changeItems: ChangeItems;
  /** More for the foot of its dialog. */
  children?: ReactNode;
}

export function ItemRow(props: ItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const { item, items, changeItems } = props;
  const name = useOwnExercises().get(item.exerciseId)?.name ?? t('workouts.exercise.title');
  const mark = useBlockTags(items).get(item.id)?.mark;
  const changeItem = (change: (item: Prescription) => Prescription): Promise<void> =>
    changeItems((all) => all.map((each) => (each.id === item.id ? change(each) : each)));
  return (
    <Stack gap={0} role="group" aria-label={name}>
      <Row gap={0} style={styles.row}>
        <Text grow numberOfLines={2}>
          {mark !== undefined && <Text variant="label" color="accent">{`${mark} `}</Text>}
          {name}
        </Text>
        <Box style={{ marginVertical: -10 }}>
          <IconButton
            label={t('app.optionsFor', { name })}
            icon={EllipsisVertical}
            onPress={() => setOpen(true)}
          />
        </Box>
      </Row>
      <NotationInput
        item={item}
        name={name}
        changeItem={changeItem}
        style={[styles.notation, isWide && styles.dense]}
      />
      {isOpen && (
        <ItemDialog {...props} name={name} changeItem={changeItem} onClose={() => setOpen(false)} />
      )}
    </Stack>
  );
}
