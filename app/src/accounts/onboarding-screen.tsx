import { completeOnboarding } from '@coached/client/accounts/profile';
import { onboardingForm } from '@coached/domain/accounts/forms';
import { GOALS, LEVELS } from '@coached/domain/accounts/profile';
import { UNIT_SYSTEMS, unitOf } from '@coached/domain/units/units';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotificationChoice } from '../notifications/notification-choice.tsx';
import { deviceCustoms } from '../platform/locale.ts';
import { useOptions } from '../strings/use-say.ts';
import { useClient } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { FormChoice, FormText, useSchemaForm } from '../ui/form.tsx';
import { useAttempt } from '../ui/use-attempt.ts';
import { keypadFor } from '../units/keypad.ts';
import { Doorway } from './doorway.tsx';
import { usePerson } from './person.tsx';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const { roles, today } = usePerson();
  const isClient = roles.includes('client');
  const { units, firstWeekday } = deviceCustoms();
  const defaults = { isClient, displayName: '', units, weight: '' };
  const { control, handleSubmit, formState } = useSchemaForm(onboardingForm, defaults);
  const systems = useOptions(UNIT_SYSTEMS, (each) => `units.system.${each}`);
  const goals = useOptions(GOALS, (each) => `accounts.goals.${each}`);
  const levels = useOptions(LEVELS, (each) => `accounts.levels.${each}`);
  const unit = t(`units.symbol.${unitOf('weight', useWatch({ control, name: 'units' }))}`);
  const submit = (): void =>
    attempt(
      handleSubmit((answers) => completeOnboarding(client, { ...answers, firstWeekday }, today))(),
    );

  return (
    <Doorway
      title={t('accounts.onboarding.title')}
      text={t(`accounts.onboarding.${isClient ? 'forClient' : 'forCoach'}`)}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('accounts.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormChoice control={control} name="units" label={t('accounts.units')} options={systems} />
      {isClient && (
        <>
          <FormChoice control={control} name="goal" label={t('accounts.goal')} options={goals} />
          <FormChoice
            control={control}
            name="level"
            label={t('accounts.experience')}
            options={levels}
          />
          <FormText
            {...keypadFor('weight')}
            control={control}
            name="weight"
            label={t('accounts.onboarding.weight', { unit })}
            hint={t('accounts.onboarding.weightHint')}
            onSubmitEditing={submit}
          />
        </>
      )}
      <NotificationChoice />
      <Button
        label={t('accounts.onboarding.finish')}
        kind="primary"
        large
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </Doorway>
  );
}
