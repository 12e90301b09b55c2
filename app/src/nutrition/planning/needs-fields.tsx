import { ALLERGENS } from '@coached/domain/nutrition/food';
import { DIETS, MEALS_PER_DAY, type Needs } from '@coached/domain/nutrition/needs';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { ChoiceField, ChooseMany } from '../../ui/chips.tsx';
import { Field } from '../../ui/field.tsx';
import { FormChoice, FormText, useBound } from '../../ui/form.tsx';

/** Part of any form, given by a FormProvider, whose values hold someone's needs. */
export function NeedsFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Needs>();
  const allergies = useBound({ control, name: 'allergies' });
  const mealsPerDay = useBound({ control, name: 'mealsPerDay' });
  const diets = useOptions(DIETS, (each) => `nutrition.diets.${each}`);
  const allergens = useOptions(ALLERGENS, (each) => `nutrition.traits.${each}`);
  const counts = MEALS_PER_DAY.map((value) => ({ value, label: String(value) }));
  return (
    <>
      <FormChoice
        control={control}
        name="diet"
        label={t('nutrition.profile.diet')}
        options={diets}
      />
      <Field label={t('nutrition.profile.allergies')}>
        <ChooseMany
          label={t('nutrition.profile.allergies')}
          options={allergens}
          value={allergies.value}
          onChange={allergies.onChange}
        />
      </Field>
      <FormText
        control={control}
        name="dislikes"
        label={t('nutrition.profile.dislikes')}
        hint={t('nutrition.profile.dislikesHint')}
      />
      <ChoiceField
        label={t('nutrition.profile.mealsPerDay')}
        even
        options={counts}
        value={mealsPerDay.value}
        onChange={mealsPerDay.onChange}
      />
    </>
  );
}
