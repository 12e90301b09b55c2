import type { ImportPreview } from '@coached/domain/transfer/preview';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { facts } from '../../strings/facts.ts';
import { sourceName } from '../../strings/source-name.ts';
import { useDates } from '../../time/use-dates.ts';
import { Stack } from '../../ui/layout.tsx';
import { Stats } from '../../ui/stats.tsx';
import { Caption, Text } from '../../ui/text.tsx';

export function FoundSummary({ sources, span, tallies }: ImportPreview): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <>
      <Stack gap={0}>
        <Text variant="strong" level={2}>
          {facts(...sources.map(sourceName)) || t('transfer.found')}
        </Text>
        {span && (
          <Caption>
            {t(
              'transfer.span',
              mapValues(span, (date) => dates.day(date, 'withYear')),
            )}
          </Caption>
        )}
      </Stack>
      <Stats
        stats={tallies.map((tally) => ({
          label: t(`transfer.tallies.${tally.of}`),
          value: t('app.number', { number: tally.count }),
        }))}
      />
    </>
  );
}
