import { saveNutritionProfile } from '@coached/client/nutrition/profile';
import { profileForm } from '@coached/domain/nutrition/forms';
import { USUAL_NEEDS } from '@coached/domain/nutrition/needs';
import {
  ACTIVITY_LEVELS,
  HEIGHT,
  type NutritionProfile,
  SEXES,
} from '@coached/domain/nutrition/profile';
import { BODY_WEIGHT } from '@coached/domain/progress/measurement';
import { seriesOf } from '@coached/domain/progress/series';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { UnsavedGuard } from '../../navigation/unsaved-guard.tsx';
import { useOptions } from '../../strings/use-say.ts';
import { useClient } from '../../sync/use-client.ts';
import { useHistory } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { FormChoice, useBound, useSchemaForm } from '../../ui/form.tsx';
import { TextField } from '../../ui/input.tsx';
import { Row } from '../../ui/layout.tsx';
import { toast } from '../../ui/toast';
import { FormQuantity } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useNutritionProfile } from '../use-diary.ts';
import { NeedsFields } from './needs-fields.tsx';

interface Props {
  action: string;
  onSaved: (profile: NutritionProfile) => void | Promise<void>;
}

export function ProfileForm({ action, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const amounts = useAmounts();
  const { id, scope, today, isViewer, displayName } = usePerson();
  const [before] = useState(useNutritionProfile());
  const form = useSchemaForm(profileForm(today), before ?? { id, pregnant: false, ...USUAL_NEEDS });
  const { control, setValue } = form;
  const latestKg = seriesOf(useHistory(scope, 'measurements').rows, 'weightKg').at(-1)?.value;
  useEffect(() => (latestKg ? setValue('weightKg', latestKg) : undefined), [latestKg, setValue]);

  const year = useBound({ control, name: 'birthYear' });
  const pregnant = useBound({ control, name: 'pregnant' });
  const sexes = useOptions(SEXES, (each) => `nutrition.profile.sexes.${each}`);
  const activities = useOptions(ACTIVITY_LEVELS, (each) => `nutrition.profile.activities.${each}`);
  const yesOrNo = [false, true].map((value) => ({
    value,
    label: t(`nutrition.profile.${value ? 'yes' : 'no'}`),
  }));
  const asksPregnancy = useWatch({ control, name: 'sex' }) !== 'male' || pregnant.value;
  const save = useMutation({
    mutationFn: (profile: NutritionProfile) =>
      saveNutritionProfile(client, profile, before).then(() => onSaved(profile)),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const submit = form.handleSubmit(
    (profile) => save.mutate(profile),
    () => toast.error(t('nutrition.profile.incomplete')),
  );

  return (
    <DetailScreen
      title={t('nutrition.profile.title')}
      subtitle={isViewer ? t('nutrition.profile.why') : displayName}
      width="form"
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={action}
            kind="primary"
            large
            busy={save.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Card gap={16}>
        <Row top>
          <FormQuantity
            control={control}
            name="heightCm"
            label={t('nutrition.profile.height', { unit: amounts.symbol('length') })}
            quantity={HEIGHT}
            takesMarks={amounts.system === 'imperial'}
          />
          <FormQuantity
            control={control}
            name="weightKg"
            label={t('nutrition.profile.weight', { unit: amounts.symbol('weight') })}
            quantity={BODY_WEIGHT}
          />
          <TextField
            label={t('nutrition.profile.birthYear')}
            inputMode="numeric"
            maxLength={4}
            grow
            value={String(year.value ?? '')}
            error={year.error}
            onChangeText={year.onChange}
          />
        </Row>
        <FormChoice
          control={control}
          name="sex"
          label={t('nutrition.profile.sex')}
          options={sexes}
        />
        {asksPregnancy && (
          <ChoiceField
            label={t('nutrition.profile.pregnancy')}
            options={yesOrNo}
            value={pregnant.value}
            onChange={pregnant.onChange}
          />
        )}
        <FormChoice
          control={control}
          name="activity"
          label={t('nutrition.profile.activity')}
          options={activities}
        />
      </Card>
      <Card gap={16}>
        <FormProvider {...form}>
          <NeedsFields />
        </FormProvider>
      </Card>
      <UnsavedGuard when={isDirty && !isSubmitting && (!isSubmitSuccessful || save.isError)} />
    </DetailScreen>
  );
}
