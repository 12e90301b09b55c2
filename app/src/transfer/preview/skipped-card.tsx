import type { ImportPreview, SkippedRows } from '@coached/domain/transfer/preview';
import { lowerCase } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { FoldedRows } from './folded-rows.tsx';

const LINES_IN_ROW = 8;

function SkippedGroup({ file, reason, column, lines }: SkippedRows): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t(`transfer.skipped.reasons.${reason}`);
  const hasMore = lines.length > LINES_IN_ROW;
  const first = lines.slice(0, LINES_IN_ROW).join(', ');
  const where = t('transfer.skipped.lines', {
    count: lines.length,
    lines: hasMore ? t('transfer.skipped.more', { lines: first }) : first,
  });
  return (
    <>
      <ListRow
        title={title}
        detail={facts(file, where, column && lowerCase(column))}
        onPress={hasMore ? () => setOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Text figures selectable>
            {t('transfer.skipped.lines', { count: lines.length, lines: lines.join(', ') })}
          </Text>
        </Dialog>
      )}
    </>
  );
}

export function SkippedCard({ skipped, unread }: ImportPreview): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {skipped.length > 0 && (
        <Card flush title={t('transfer.skipped.title')}>
          <FoldedRows items={skipped}>
            {(rows, index) => <SkippedGroup key={index} {...rows} />}
          </FoldedRows>
        </Card>
      )}
      {unread.length > 0 && <Caption>{t('transfer.unread', { names: unread.join(', ') })}</Caption>}
    </>
  );
}
