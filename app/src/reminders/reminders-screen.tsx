import { REMINDER_KINDS } from '@coached/domain/notifications/notification';
import { LEAD_MINUTES, type ReminderKind, settingOf } from '@coached/domain/reminders/setting';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { NotificationChoice } from '../notifications/notification-choice.tsx';
import { useClient } from '../sync/use-client.ts';
import { useCommand } from '../sync/use-command.ts';
import { useRows } from '../sync/use-rows.ts';
import { WeekdaysField } from '../time/weekdays-field.tsx';
import { Card } from '../ui/card.tsx';
import { ChoiceField } from '../ui/chips.tsx';
import { SavedTime } from '../ui/saved-time.tsx';
import { SwitchRow } from '../ui/switch-row.tsx';

function KindCard({ kind }: { kind: ReminderKind }): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const scope = accountScope(useClient().userId);
  const setting = settingOf(useRows(scope, 'reminderSettings'), kind);
  const change = (fields: Edit<'reminderSettings'>): void =>
    run((command) => command.amend(scope, 'reminderSettings', setting, fields));
  const leads = LEAD_MINUTES.map((value) => ({
    value,
    label: t('units.minutes', { count: value }),
  }));
  const when =
    kind === 'workout' || kind === 'meal' ? (
      <ChoiceField
        label={t(`reminders.lead.${kind}`)}
        even
        options={leads}
        value={setting.leadMinutes}
        onChange={(leadMinutes) => change({ leadMinutes })}
      />
    ) : (
      <SavedTime
        label={t(`reminders.time.${kind}`)}
        value={setting.time}
        onSave={(time) => change({ time })}
      />
    );
  return (
    <Card>
      <SwitchRow
        label={t(`reminders.kinds.${kind}`)}
        hint={t(`reminders.kindHints.${kind}`)}
        value={setting.enabled}
        onChange={(enabled) => change({ enabled })}
      />
      {setting.enabled && when}
      {setting.enabled && kind === 'measure' && (
        <WeekdaysField
          label={t('reminders.days')}
          value={setting.weekdays}
          onChange={(weekdays) => change({ weekdays })}
        />
      )}
    </Card>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('reminders.title')} width="form">
      <NotificationChoice />
      {REMINDER_KINDS.map((kind) => (
        <KindCard key={kind} kind={kind} />
      ))}
    </DetailScreen>
  );
}
