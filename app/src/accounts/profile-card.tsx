import { displayName, GOALS, LEVELS } from '@coached/domain/accounts/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../strings/use-say.ts';
import { Card } from '../ui/card.tsx';
import { ChoiceField } from '../ui/chips.tsx';
import { SavedText } from '../ui/saved-text.tsx';
import { useViewer } from './person.tsx';
import { PictureField } from './picture-field.tsx';
import { useEditProfile } from './use-edit-profile.ts';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const edit = useEditProfile();
  const goals = useOptions(GOALS, (each) => `accounts.goals.${each}`);
  const levels = useOptions(LEVELS, (each) => `accounts.levels.${each}`);
  return (
    <Card title={t('settings.profile')}>
      <PictureField />
      <SavedText
        label={t('accounts.displayName')}
        schema={displayName}
        value={viewer.displayName}
        onSave={(name) => edit({ displayName: name })}
      />
      {viewer.roles.includes('client') && (
        <>
          <ChoiceField
            label={t('accounts.goal')}
            options={goals}
            value={viewer.goal}
            onChange={(goal) => edit({ goal })}
          />
          <ChoiceField
            label={t('accounts.experience')}
            options={levels}
            value={viewer.level}
            onChange={(level) => edit({ level })}
          />
        </>
      )}
    </Card>
  );
}
