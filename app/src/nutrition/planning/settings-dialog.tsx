import type { TemplateEditor } from '@coached/client/nutrition/templates';
import { kcalOfNutrients } from '@coached/domain/nutrition/macros';
import { type MealTemplate, mealTemplates } from '@coached/domain/nutrition/plan';
import { SLOTS } from '@coached/domain/nutrition/slots';
import { changedFields } from '@coached/domain/sync/change';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { type Control, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../navigation/use-role.ts';
import { WeekdaysField } from '../../time/weekdays-field.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { FormPicker, FormText, useBound, useSchemaForm } from '../../ui/form.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { MacroFields } from '../compose/macro-fields.tsx';
import { NeedsFields } from './needs-fields.tsx';

function Targets({
  control,
  name,
  title,
}: {
  control: Control<MealTemplate>;
  name: 'targets' | 'restTargets';
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const targets = useWatch({ control, name });
  const kcal = targets ? Math.round(kcalOfNutrients(targets)) : NaN;
  return (
    <Stack role="group" aria-label={title} gap={8}>
      <Text variant="label" level={3}>
        {title}
      </Text>
      <MacroFields control={control} nameOf={(field) => `${name}.${field}`} />
      {kcal > 0 && <Caption>{t('nutrition.plan.sumsTo', { kcal })}</Caption>}
    </Stack>
  );
}

interface Props {
  template: MealTemplate;
  editor: TemplateEditor;
  onClose: () => void;
}

export function SettingsDialog({ template, editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [before] = useState(template);
  const form = useSchemaForm(mealTemplates.schema, before);
  const { control } = form;
  const isSplit = useWatch({ control, name: 'restTargets' }) !== null;
  const trainingDays = useBound({ control, name: 'trainingDays' });
  const hideNumbers = useBound({ control, name: 'hideNumbers' });
  const splits = [false, true].map((value) => ({
    value,
    label: t(`nutrition.plan.${value ? 'splitDays' : 'sameDays'}`),
  }));
  const visibilities = [false, true].map((value) => ({
    value,
    label: t(`nutrition.plan.${value ? 'hidden' : 'shown'}`),
  }));
  return (
    <SaveDialog
      title={t('nutrition.plan.settings')}
      form={form}
      onSave={(after) => editor.edit(changedFields(before, after))}
      onClose={onClose}
    >
      <FormText control={control} name="title" label={t('nutrition.plan.name')} />
      <ChoiceField
        label={t('nutrition.plan.targets')}
        options={splits}
        value={isSplit}
        onChange={(split) =>
          form.setValue('restTargets', split ? { ...form.getValues('targets') } : null)
        }
      />
      <Targets
        control={control}
        name="targets"
        title={t(`nutrition.plan.${isSplit ? 'trainingTargets' : 'everyDay'}`)}
      />
      {isSplit && (
        <Targets control={control} name="restTargets" title={t('nutrition.plan.restTargets')} />
      )}
      {isSplit && <WeekdaysField {...trainingDays} label={t('programs.trainingDays')} />}
      {useRole() === 'coach' && (
        <ChoiceField
          label={t('nutrition.plan.numbers')}
          options={visibilities}
          value={hideNumbers.value}
          onChange={hideNumbers.onChange}
        />
      )}
      <FormProvider {...form}>
        <NeedsFields />
      </FormProvider>
      <Text variant="label" level={3}>
        {t('nutrition.plan.times')}
      </Text>
      {chunk(SLOTS, 2).map((pair) => (
        <Row key={pair.join()} top>
          {pair.map((slot) => (
            <FormPicker
              key={slot}
              control={control}
              name={`times.${slot}`}
              mode="time"
              label={t(`nutrition.slots.${slot}`)}
              grow
            />
          ))}
        </Row>
      ))}
    </SaveDialog>
  );
}
