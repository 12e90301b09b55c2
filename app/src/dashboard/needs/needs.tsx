import { openNeeds } from '@coached/domain/dashboard/needs';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { accountScope } from '@coached/domain/sync/scope';
import { chunk, range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { useRows } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { NeedCard } from './need-card.tsx';

const MORE_CARDS = 60;

/** "Needs you today": two rows of the most pressing, and the rest on request. */
export function Needs({
  clients,
  across,
}: {
  clients: DashboardClient[];
  across: number;
}): ReactNode {
  const { t } = useTranslation();
  const needs = openNeeds(clients, useRows(accountScope(useViewer().id), 'dismissals'));
  const [extra, setExtra] = useState(0);
  const shown = needs.slice(0, 2 * across + extra);
  const hidden = needs.length - shown.length;
  return (
    <Stack role="group" aria-label={t('dashboard.needs.title')} gap={8}>
      <Row>
        <Text variant="label" level={2} grow>
          {t('dashboard.needs.title')}
        </Text>
        {extra > 0 && (
          <Button label={t('dashboard.needs.fewer')} kind="plain" onPress={() => setExtra(0)} />
        )}
        {hidden > 0 && (
          <Button
            label={
              hidden > MORE_CARDS
                ? t('dashboard.needs.more')
                : t('dashboard.needs.all', { count: needs.length })
            }
            kind="plain"
            onPress={() => setExtra(extra + MORE_CARDS)}
          />
        )}
      </Row>
      {needs.length === 0 && <Text color="muted">{t('dashboard.needs.none')}</Text>}
      {chunk(shown, across).map((row, index) => (
        <Row key={index} style={{ alignItems: 'stretch' }}>
          {range(across).map((column) => (
            <Stack key={row[column]?.id ?? column} grow>
              {row[column] && <NeedCard open={row[column]} />}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
