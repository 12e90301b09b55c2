import { scheduleMessage } from '@coached/client/chat/messages';
import type { ScheduledMessage } from '@coached/domain/chat/coach-tools';
import { accountScope } from '@coached/domain/sync/scope';
import { dayIn } from '@coached/domain/time/day';
import { timeIn } from '@coached/domain/time/zone';
import { sortBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { useToday } from '../../time/use-clock.ts';
import { useDates } from '../../time/use-dates.ts';
import { Banner } from '../../ui/banner.tsx';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';

function ScheduledRow({ waiting }: { waiting: ScheduledMessage }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const undoable = useUndoable();
  const dates = useDates();
  const { timezone } = useViewer();
  const today = useToday(timezone);
  const scope = accountScope(client.userId);
  const { sendAt, clientIds } = waiting;
  const when =
    sendAt > client.now()
      ? facts(dates.near(dayIn(timezone, sendAt), today), dates.time(timeIn(timezone, sendAt)))
      : t('chat.state.queued');
  const cancel = (): void =>
    undoable(
      client.command((command) => command.delete(scope, 'scheduledMessages', waiting.id)),
      t('chat.schedule.cancelled'),
      () => scheduleMessage(client, clientIds, waiting.text, sendAt),
    );
  return (
    <Card flush>
      <ListRow
        title={waiting.text}
        detail={facts(when, t('chat.schedule.clients', { count: clientIds.length }))}
        trailing={<IconButton label={t('chat.schedule.cancel')} icon={Trash} onPress={cancel} />}
      />
    </Card>
  );
}

/** The coach's messages that have yet to go: all of them, or those for one client. */
export function ScheduledList({ clientId }: { clientId?: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const all = useRows(accountScope(useClient().userId), 'scheduledMessages');
  const listed = sortBy(
    all.filter(({ clientIds }) => !clientId || clientIds.includes(clientId)),
    ['sendAt'],
  );
  if (listed.length === 0) {
    if (isOpen) setOpen(false);
    return null;
  }
  const title = t('chat.schedule.waiting', { count: listed.length });
  return (
    <>
      <Banner
        icon={Clock}
        text={title}
        action={{ label: t('chat.schedule.show'), onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {listed.map((waiting) => (
            <ScheduledRow key={waiting.id} waiting={waiting} />
          ))}
        </Dialog>
      )}
    </>
  );
}
