import { USUAL_NOTIFICATIONS } from '@coached/domain/notifications/settings';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useClient } from '../sync/use-client.ts';
import { useCommand } from '../sync/use-command.ts';
import { useRows } from '../sync/use-rows.ts';
import { Card } from '../ui/card.tsx';
import { SavedTime } from '../ui/saved-time.tsx';
import { SwitchRow } from '../ui/switch-row.tsx';
import { NotificationChoice } from './notification-choice.tsx';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const scope = accountScope(useClient().userId);
  const [settings = USUAL_NOTIFICATIONS] = useRows(scope, 'notificationSettings');
  const change = (fields: Edit<'notificationSettings'>): void =>
    run((command) => command.amend(scope, 'notificationSettings', USUAL_NOTIFICATIONS, fields));
  return (
    <DetailScreen title={t('notifications.settings.title')} width="form">
      <NotificationChoice />
      <Card>
        <SwitchRow
          label={t('notifications.settings.quiet')}
          hint={t('notifications.settings.quietHint')}
          value={settings.hasQuietHours}
          onChange={(hasQuietHours) => change({ hasQuietHours })}
        />
        {settings.hasQuietHours && (
          <>
            <SavedTime
              label={t('notifications.settings.from')}
              value={settings.quietFrom}
              onSave={(quietFrom) => change({ quietFrom })}
            />
            <SavedTime
              label={t('notifications.settings.until')}
              value={settings.quietUntil}
              onSave={(quietUntil) => change({ quietUntil })}
            />
          </>
        )}
      </Card>
      <Card>
        <SwitchRow
          label={t('notifications.settings.text')}
          hint={t('notifications.settings.textHint')}
          value={settings.showsText}
          onChange={(showsText) => change({ showsText })}
        />
        <SwitchRow
          label={t('notifications.settings.mail')}
          hint={t('notifications.settings.mailHint')}
          value={settings.mailsUnread}
          onChange={(mailsUnread) => change({ mailsUnread })}
        />
      </Card>
    </DetailScreen>
  );
}
