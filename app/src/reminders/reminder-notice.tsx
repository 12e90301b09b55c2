import { defineDraft } from '@coached/client/store/drafts';
import { MINUTE_MS } from '@coached/domain/time/instant';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../navigation/notice.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useReach } from '../notifications/use-reach.ts';
import { facts } from '../strings/facts.ts';
import { useSay } from '../strings/use-say.ts';
import { useClient, useDraft } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';
import { useReminders } from './use-reminders.ts';

const REMEMBERED = 50;

const seenKeys = defineDraft<string[]>('seen-reminders');

function DueReminder(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const say = useSay();
  const client = useClient();
  const attempt = useAttempt();
  const seen = useDraft(seenKeys) ?? [];
  const reminder = useReminders(0, MINUTE_MS).find(({ key }) => !seen.includes(key));
  if (!reminder) return null;
  const { key, title, body, data } = reminder;
  const dismiss = (): void =>
    attempt(
      client.command((command) => command.setDraft(seenKeys, [...seen, key].slice(-REMEMBERED))),
    );
  function open(): void {
    dismiss();
    go.to('Open', data);
  }
  return (
    <Notice
      icon={Bell}
      tone="gold"
      text={facts(say(title), say(body))}
      action={{ label: t('reminders.open'), onPress: open }}
      onDismiss={dismiss}
    />
  );
}

/** Does a notification's job on a device that none can reach. */
export function ReminderNotice(): ReactNode {
  const { hasAlarms, hasPush } = useReach();
  return hasAlarms === false && hasPush === false && <DueReminder />;
}
