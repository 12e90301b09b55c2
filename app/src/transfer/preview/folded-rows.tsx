import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';

const FIRST_ROWS = 8;
const MORE_ROWS = 100;

/** The first few rows of a card, and more as they are asked for. */
export function FoldedRows<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          label={t('transfer.showMore', { count: Math.min(MORE_ROWS, items.length - shown) })}
          kind="plain"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}
