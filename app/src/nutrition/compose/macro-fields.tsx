import { MACRO_FIELDS, MACRO_QUANTITIES, type MacroField } from '@coached/domain/nutrition/macros';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout.tsx';
import { FormQuantity } from '../../units/quantity-field.tsx';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  nameOf: (field: MacroField) => FieldPath<NoInfer<Values>>;
}

export function MacroFields<Values extends FieldValues>({
  control,
  nameOf,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return chunk(MACRO_FIELDS, 2).map((pair) => (
    <Row key={pair.join()} top>
      {pair.map((field) => (
        <FormQuantity
          key={field}
          control={control}
          name={nameOf(field)}
          label={t(`nutrition.macroFields.${field}`)}
          quantity={MACRO_QUANTITIES[field]}
        />
      ))}
    </Row>
  ));
}
