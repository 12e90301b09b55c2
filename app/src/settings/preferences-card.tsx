import { UNIT_SYSTEMS } from '@coached/domain/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { useEditProfile } from '../accounts/use-edit-profile.ts';
import { deviceTimezone } from '../platform/locale.ts';
import { useOptions } from '../strings/use-say.ts';
import { useClient } from '../sync/use-client.ts';
import { useWeekdayOptions } from '../time/weekdays-field.tsx';
import { THEMES, useTheme } from '../ui/appearance.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { ChoiceField } from '../ui/chips.tsx';
import { Field } from '../ui/field.tsx';
import { Text } from '../ui/text.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { savedTheme } from './saved-theme.ts';

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const viewer = useViewer();
  const edit = useEditProfile();
  const [theme] = useTheme();
  const timezone = deviceTimezone();
  return (
    <Card title={t('settings.preferences')}>
      <ChoiceField
        label={t('accounts.units')}
        options={useOptions(UNIT_SYSTEMS, (each) => `units.system.${each}`)}
        value={viewer.units}
        onChange={(units) => edit({ units })}
      />
      <ChoiceField
        label={t('settings.firstWeekday')}
        even
        options={useWeekdayOptions(1)}
        value={viewer.firstWeekday}
        onChange={(firstWeekday) => edit({ firstWeekday })}
      />
      <ChoiceField
        label={t('settings.theme')}
        options={useOptions(THEMES, (each) => `settings.themes.${each}`)}
        value={theme}
        onChange={(next) =>
          attempt(client.command((command) => command.setDraft(savedTheme, next)))
        }
      />
      <Field label={t('settings.zone')} hint={t('settings.zoneHint')}>
        <Text>{viewer.timezone}</Text>
      </Field>
      {timezone !== viewer.timezone && (
        <Button label={t('settings.useZone', { timezone })} onPress={() => edit({ timezone })} />
      )}
    </Card>
  );
}
