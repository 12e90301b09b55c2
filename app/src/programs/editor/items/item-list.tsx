import type { Prescription } from '@coached/domain/programs/prescription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card.tsx';
import { Caption } from '../../../ui/text.tsx';
import type { ChangeItems } from '../builder.ts';
import { AddBox } from './add-box.tsx';
import { ItemRow } from './item-row.tsx';

/** The exercises of a workout that is edited by itself, outside a program's grid. */
export function ItemList({
  items,
  changeItems,
}: {
  items: Prescription[];
  changeItems: ChangeItems;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} items={items} changeItems={changeItems} />
      ))}
      <AddBox changeItems={changeItems} />
      <Caption>{t('programs.editor.addHint')}</Caption>
    </Card>
  );
}
