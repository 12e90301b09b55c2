import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { isLowAdherence } from '@coached/domain/programs/adherence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../accounts/portrait.tsx';
import { useGo } from '../navigation/use-go.ts';
import { facts } from '../strings/facts.ts';
import { CountBadge } from '../ui/count-badge.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Caption, Text } from '../ui/text.tsx';
import { Touchable } from '../ui/touchable.tsx';
import { Fortnight } from './fortnight.tsx';
import { useClientWords } from './use-clients.ts';

const columns = StyleSheet.create({
  client: { flex: 5 },
  program: { flex: 5 },
  days: { flex: 4 },
  adherence: { width: 76 },
  lastWorkout: { width: 92 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingHorizontal: 16 },
  tall: { minHeight: 60, paddingVertical: 8 },
});

interface Props {
  client: DashboardClient;
}

function Adherence({ client }: Props): ReactNode {
  return (
    <Text variant="label" figures color={isLowAdherence(client.adherencePercent) ? 'red' : 'text'}>
      {useClientWords()(client).adherence}
    </Text>
  );
}

export function TableHeadings(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {(['client', 'program', 'days', 'adherence', 'lastWorkout'] as const).map((column) => (
        <Caption key={column} style={columns[column]}>
          {t(`dashboard.columns.${column}`)}
        </Caption>
      ))}
    </View>
  );
}

export function TableRow({ client }: Props): ReactNode {
  const go = useGo();
  const words = useClientWords()(client);
  return (
    <Touchable
      role="button"
      style={[styles.row, styles.tall]}
      onPress={() => go.to('Client', { clientId: client.id })}
    >
      <Row gap={12} style={columns.client}>
        <Portrait of={client} />
        <Text variant="label" numberOfLines={2}>
          {client.displayName}
        </Text>
        <CountBadge count={client.unread} />
      </Row>
      <View style={columns.program}>
        <Text numberOfLines={1}>{words.program}</Text>
        {words.week !== undefined && <Caption>{words.week}</Caption>}
      </View>
      <View style={columns.days}>
        <Fortnight days={client.days} />
      </View>
      <View style={columns.adherence}>
        <Adherence client={client} />
      </View>
      <Caption style={columns.lastWorkout}>{words.lastWorkout}</Caption>
    </Touchable>
  );
}

export function CompactRow({ client, current }: Props & { current: boolean }): ReactNode {
  const go = useGo();
  const words = useClientWords()(client);
  return (
    <ListRow
      leading={<Portrait of={client} />}
      title={client.displayName}
      detail={
        <Stack gap={4}>
          <Caption numberOfLines={1}>
            {facts(client.lastWorkoutDate && words.lastWorkout, words.program)}
          </Caption>
          <Fortnight days={client.days} />
        </Stack>
      }
      trailing={
        <>
          <CountBadge count={client.unread} />
          <Adherence client={client} />
        </>
      }
      current={current}
      onPress={() => go.to('Client', { clientId: client.id })}
    />
  );
}
