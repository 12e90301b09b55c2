import { CLIENT_ORDERS, type ClientOrder } from '@coached/domain/dashboard/order';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portrait } from '../../accounts/portrait.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { CountBadge } from '../../ui/count-badge.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { TARGET } from '../../ui/theme.ts';
import { Fortnight } from '../fortnight.tsx';
import { useArrangement } from '../use-arrangement.ts';
import { useClientWords } from '../use-clients.ts';
import { useTags } from '../use-tags.ts';
import { Adherence } from './compact-row.tsx';

const columns = StyleSheet.create({
  client: { flex: 1 },
  program: { flex: 1.1 },
  days: { width: 132, marginRight: 6 },
  adherence: { width: 82 },
  lastWorkout: { width: 92 },
  habits: { width: 56 },
  nutrition: { width: 72 },
  weight: { width: 72 },
  unread: { width: 58 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 16 },
  tall: { minHeight: 60, paddingVertical: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET },
});

function Heading({ column }: { column: ClientOrder }): ReactNode {
  const { t } = useTranslation();
  const { order, isReversed, change } = useArrangement();
  const label = t(`dashboard.columns.${column}`);
  const isSorted = order === column;
  return (
    <Touchable
      role="button"
      aria-label={t('dashboard.sortBy', { column: label })}
      aria-pressed={isSorted}
      style={[styles.heading, columns[column]]}
      onPress={() => change({ order: column, isReversed: isSorted && !isReversed })}
    >
      <Caption color={isSorted ? 'text' : 'muted'} numberOfLines={1}>
        {label}
      </Caption>
      {isSorted && <Icon glyph={isReversed ? ArrowDown : ArrowUp} size={12} />}
    </Touchable>
  );
}

export function TableHeadings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box style={styles.row}>
      {CLIENT_ORDERS.map((column) => (
        <Fragment key={column}>
          {column === 'adherence' && (
            <Caption aria-hidden style={columns.days}>
              {t('dashboard.columns.days')}
            </Caption>
          )}
          <Heading column={column} />
        </Fragment>
      ))}
    </Box>
  );
}

export function TableRow({ client }: { client: DashboardClient }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const words = useClientWords()(client);
  const tags = useTags().of(client.id);
  const none = t('app.none');
  return (
    <Touchable
      role="button"
      style={[styles.row, styles.tall]}
      onPress={() => go.to('Client', { clientId: client.id })}
    >
      <Row style={columns.client}>
        <Portrait of={client} size={36} />
        <Stack gap={0} grow>
          <Text variant="label" numberOfLines={2}>
            {client.displayName}
          </Text>
          {tags.length > 0 && <Caption numberOfLines={1}>{facts(...tags)}</Caption>}
        </Stack>
      </Row>
      <Box style={columns.program}>
        <Text numberOfLines={1}>{words.program}</Text>
        <Caption numberOfLines={1}>{words.week}</Caption>
      </Box>
      <Box style={columns.days}>
        <Fortnight days={client.days} />
      </Box>
      <Box style={columns.adherence}>
        <Adherence client={client} />
      </Box>
      <Caption style={columns.lastWorkout}>{words.lastWorkout ?? none}</Caption>
      <Caption color="text" figures style={columns.habits}>
        {words.habits ?? none}
      </Caption>
      <Box style={columns.nutrition}>
        <Caption color="text">{words.nutrition ?? none}</Caption>
        {words.energy !== undefined && <Caption>{words.energy}</Caption>}
      </Box>
      <Caption color="text" style={columns.weight}>
        {words.weight ?? none}
      </Caption>
      <Row style={columns.unread}>
        <CountBadge count={client.unread} />
      </Row>
    </Touchable>
  );
}
