import type { OpenNeed } from '@coached/domain/dashboard/needs';
import type { DashboardClient } from '@coached/domain/dashboard/routes';
import { accountScope } from '@coached/domain/sync/scope';
import { isEqual } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';
import { NEED_LOOKS, useNeedWords } from './use-need-words.ts';

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 6, paddingBottom: 12 },
  top: { justifyContent: 'space-between', marginRight: -10 },
});

export function NeedCard({ open }: { open: OpenNeed<DashboardClient> }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { command, rows, newId, userId } = useClient();
  const undoable = useUndoable();
  const { client, need } = open;
  const { reason, detail, to } = useNeedWords(open);
  const { action, ...look } = NEED_LOOKS[need.kind];

  function dismiss(): void {
    const account = accountScope(userId);
    const about = { clientId: client.id, kind: need.kind };
    const last = rows(account, 'dismissals').find(({ clientId, kind }) =>
      isEqual({ clientId, kind }, about),
    );
    const id = last?.id ?? newId();
    undoable(
      command(({ create }) => create(account, 'dismissals', { id, ...about, mark: need.mark })),
      t('dashboard.needs.dismissed'),
      () => command((undo) => undo.delete(account, 'dismissals', id)),
    );
  }

  return (
    <Card
      role="group"
      aria-label={t('app.labelled', { label: client.displayName, value: reason })}
      gap={0}
      style={styles.card}
    >
      <Row style={styles.top}>
        <Pill label={reason} {...look} />
        <IconButton label={t('app.dismiss')} icon={X} onPress={dismiss} />
      </Row>
      <Row>
        <Stack gap={0} grow>
          <Text variant="label" numberOfLines={1}>
            {client.displayName}
          </Text>
          <Caption>{detail}</Caption>
        </Stack>
        <Button label={t(`dashboard.needs.actions.${action}`)} onPress={() => go.to(...to)} />
      </Row>
    </Card>
  );
}
