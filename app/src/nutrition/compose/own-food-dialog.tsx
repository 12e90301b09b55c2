import { AMOUNT, type Food, TRAITS } from '@coached/domain/nutrition/food';
import { foodOfLabel, labelForm, labelOfFood } from '@coached/domain/nutrition/forms';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../../strings/use-say.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField, ChooseMany } from '../../ui/chips.tsx';
import { FormText, useBound, useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { SaveDialog } from '../../ui/save-dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { FormQuantity } from '../../units/quantity-field.tsx';
import { MacroFields } from './macro-fields.tsx';

interface Props {
  food: Food | undefined;
  /** For a new food. */
  name: string;
  onSaved: (food: Food) => void;
  onClose: () => void;
}

export function OwnFoodDialog({ food, name, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const scope = accountScope(client.userId);
  const form = useSchemaForm(
    labelForm,
    food
      ? labelOfFood(food)
      : { name, label: t('nutrition.dish.servings', { count: 1 }), grams: 100, contains: null },
  );
  const { control } = form;
  const contains = useBound({ control, name: 'contains' });
  const traits = useOptions(TRAITS, (each) => `nutrition.traits.${each}`);
  const knowledge = [
    { value: false, label: t('nutrition.ownFood.unknown') },
    { value: true, label: t('nutrition.ownFood.known') },
  ];

  return (
    <SaveDialog
      title={t('nutrition.ownFood.title')}
      form={form}
      onClose={onClose}
      onSave={async (label) => {
        const saved = foodOfLabel(food?.id ?? client.newId(), label);
        await client.command((command) => command.create(scope, 'foods', saved));
        onSaved(saved);
      }}
    >
      <FormText control={control} name="name" label={t('nutrition.compose.name')} />
      <Row top>
        <FormText control={control} name="label" label={t('nutrition.ownFood.portionLabel')} grow />
        <FormQuantity
          control={control}
          name="grams"
          label={t('nutrition.ownFood.portionGrams')}
          quantity={AMOUNT}
        />
      </Row>
      <Text variant="label" level={3}>
        {t('nutrition.ownFood.perPortion')}
      </Text>
      <MacroFields control={control} nameOf={(field) => `macros.${field}`} />
      <ChoiceField
        label={t('nutrition.ownFood.allergens')}
        options={knowledge}
        value={contains.value !== null}
        onChange={(isKnown) => contains.onChange(isKnown ? [] : null)}
      />
      {contains.value && (
        <ChooseMany
          label={t('nutrition.ownFood.allergens')}
          options={traits}
          value={contains.value}
          onChange={contains.onChange}
        />
      )}
      {food && (
        <Button
          label={t('app.delete')}
          kind="danger"
          onPress={() =>
            attempt(
              client.command((command) => command.delete(scope, 'foods', food.id)).then(onClose),
            )
          }
        />
      )}
    </SaveDialog>
  );
}
