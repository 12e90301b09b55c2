import { type SyncState, syncStateOf } from '@coached/client/sync/unsent';
import type { EntityName } from '@coached/domain/sync/entities';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/pill.tsx';
import { useSelected } from './use-client.ts';

const LOOKS = {
  pending: { icon: Clock, tone: 'gold' },
  synced: { icon: CloudCheck, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'red' },
} as const;

export function StatePill({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`sync.state.${state}`)} {...LOOKS[state]} />;
}

interface Props {
  entity: EntityName;
  id: string;
  /** Says nothing of a synced row. */
  quiet?: boolean;
}

/** Whether one row has reached the server. */
export function SyncPill({ entity, id, quiet }: Props): ReactNode {
  const state = useSelected((client) => syncStateOf(client.outbox(), entity, id));
  return quiet && state === 'synced' ? null : <StatePill state={state} />;
}
