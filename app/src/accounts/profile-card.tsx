import { editProfile } from '@coached/client/accounts/profile';
import { displayName } from '@coached/domain/accounts/profile';
import { UNIT_SYSTEMS } from '@coached/domain/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../strings/use-say.ts';
import { useClient } from '../sync/use-client.ts';
import { Card } from '../ui/card.tsx';
import { ChoiceField } from '../ui/chips.tsx';
import { SavedText } from '../ui/saved-text.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { useViewer } from './person.tsx';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const viewer = useViewer();
  const systems = useOptions(UNIT_SYSTEMS, (each) => `units.system.${each}`);
  return (
    <Card title={t('settings.profile')}>
      <SavedText
        label={t('accounts.displayName')}
        schema={displayName}
        value={viewer.displayName}
        onSave={(name) => attempt(editProfile(client, { displayName: name }))}
      />
      <ChoiceField
        label={t('accounts.units')}
        options={systems}
        value={viewer.units}
        onChange={(units) => attempt(editProfile(client, { units }))}
      />
    </Card>
  );
}
