import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { isLowAdherence } from '@coached/domain/programs/adherence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../../accounts/portrait.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { CountBadge } from '../../ui/count-badge.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { Fortnight } from '../fortnight.tsx';
import { useClientWords } from '../use-clients.ts';
import { useTags } from '../use-tags.ts';

export function Adherence({ client }: { client: DashboardClient }): ReactNode {
  return (
    <Text variant="label" figures color={isLowAdherence(client.adherencePercent) ? 'red' : 'text'}>
      {useClientWords()(client).adherence}
    </Text>
  );
}

/** The client, and the section of their page, that is open beside a list. */
export interface OpenClient {
  clientId: string;
  section?: string;
}

export function CompactRow({
  client,
  open,
}: {
  client: DashboardClient;
  open?: OpenClient;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const words = useClientWords()(client);
  const figures = (['habits', 'nutrition', 'weight'] as const).map(
    (column) =>
      words[column] &&
      t('app.labelled', { label: t(`dashboard.columns.${column}`), value: words[column] }),
  );
  const more = facts(...figures, ...useTags().of(client.id));
  return (
    <ListRow
      leading={<Portrait of={client} />}
      title={client.displayName}
      detail={
        <Stack gap={4}>
          <Caption numberOfLines={open ? 1 : 2}>
            {facts(words.lastWorkout, words.program, client.plan && !open && words.week)}
          </Caption>
          <Fortnight days={client.days} />
          {!open && more !== '' && <Caption>{more}</Caption>}
        </Stack>
      }
      trailing={
        <Stack gap={4} style={{ alignItems: 'flex-end' }}>
          <Adherence client={client} />
          <CountBadge count={client.unread} />
        </Stack>
      }
      current={client.id === open?.clientId}
      onPress={() => go.to('Client', { ...open, clientId: client.id })}
    />
  );
}
