import type { Invite } from '@coached/domain/coaching/routes';
import { MINUTE_MS } from '@coached/domain/time/instant';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../time/use-clock.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pill } from '../../ui/pill.tsx';

export function useHasExpired({ expiresAt }: Invite): boolean {
  return useClock(MINUTE_MS, (now) => now >= expiresAt);
}

export function InvitePill({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useHasExpired(invite);
  if (invite.used) return <Pill label={t('coaching.invite.used')} tone="accent" icon={Check} />;
  if (hasExpired) return <Pill label={t('coaching.pending.expired')} tone="red" />;
  return <Pill label={t('coaching.pending.pending')} tone="gold" icon={Clock} />;
}

interface Props {
  invite: Invite;
  checked?: boolean;
  onPress: () => void;
}

export function PendingRow({ invite, ...props }: Props): ReactNode {
  const { name, email, code } = invite;
  return (
    <ListRow
      {...props}
      leading={name ? <Avatar name={name} /> : <IconTile glyph={Ticket} size={40} />}
      title={name ?? code}
      detail={email === name ? undefined : email}
      trailing={<InvitePill invite={invite} />}
    />
  );
}
