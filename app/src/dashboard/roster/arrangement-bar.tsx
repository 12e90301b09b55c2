import { CLIENT_ORDERS } from '@coached/domain/dashboard/order';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { ChooseOne } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Select } from '../../ui/select.tsx';
import { useArrangement } from '../use-arrangement.ts';
import { useTags } from '../use-tags.ts';

/** The choice of tag and of order. A table is sorted by its headings instead. */
export function ArrangementBar({ asTable }: { asTable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { order, tag, change } = useArrangement();
  const tags = useTags().all.map((value) => ({ value, label: value }));
  const orders = useOptions(CLIENT_ORDERS, (each) =>
    each === 'client' ? 'dashboard.byName' : `dashboard.columns.${each}`,
  );
  const tagChoice = {
    label: t('dashboard.tags.tag'),
    options: [{ value: undefined, label: t('dashboard.tags.any') }, ...tags],
    value: tag,
    onChange: (chosen: string | undefined): void => change({ tag: chosen }),
  };
  if (asTable) return tags.length > 0 && <ChooseOne {...tagChoice} />;
  return (
    <Row wrap>
      <Select
        showsLabel
        label={t('dashboard.sort')}
        options={orders}
        value={order}
        onChange={(chosen) => change({ order: chosen, isReversed: false })}
      />
      {tags.length > 0 && <Select {...tagChoice} />}
    </Row>
  );
}
