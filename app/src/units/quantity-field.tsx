import type { Message } from '@coached/domain/strings/message';
import { type Parsed, parseQuantity, type Quantity } from '@coached/domain/units/quantity';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../ui/field.tsx';
import { type Bound, useBound, useEnterSubmits } from '../ui/form.tsx';
import { type InputProps, TextField } from '../ui/input.tsx';
import { keypadFor } from './keypad.ts';
import { useAmounts } from './use-amounts.ts';

interface Props extends Omit<FieldProps, 'grow'>, Pick<InputProps, 'ref'> {
  quantity: Quantity;
  value: number | undefined;
  optional?: boolean;
  /** It may be typed as 5'10. */
  takesMarks?: boolean;
  /**
   * What cannot be read stays in the field, with its reason. A form is then given NaN, which no
   * schema accepts. Otherwise the number is saved as it is typed, and goes back to what it was.
   */
  inForm?: boolean;
  onChange: (value: number | undefined) => void;
}

/** A stored number, typed and shown in the viewer's units. */
export function QuantityField({
  quantity,
  value,
  optional,
  takesMarks,
  inForm,
  error,
  onChange,
  ...field
}: Props): ReactNode {
  const amounts = useAmounts();
  const [typing, setTyping] = useState<{ text: string; before: number | undefined }>();
  const read = (text: string): Partial<Parsed> =>
    optional && text.trim() === '' ? {} : parseQuantity(text, quantity, amounts.system);
  const known = Number.isNaN(value) ? undefined : value;
  // A saved number lags behind the typing. A form's differs only if something else has set it.
  const typed = inForm && read(typing?.text ?? '').value !== known ? undefined : typing?.text;
  const shown = typed ?? amounts.bare(known, quantity.dimension);

  function fault(): Message | undefined {
    if (!inForm) return typing && read(shown).error;
    return shown === '' ? error && { key: 'form.required' } : (read(shown).error ?? error);
  }

  function type(text: string): void {
    const before = typing ? typing.before : value;
    const parsed = read(text);
    setTyping({ text, before });
    // On the way to a refused "5000" came "500", which nobody meant.
    const instead = inForm ? NaN : before;
    onChange(parsed.error ? instead : parsed.value);
  }

  return (
    <TextField
      {...keypadFor(quantity.dimension, takesMarks)}
      {...useEnterSubmits()}
      {...field}
      value={shown}
      error={fault()}
      grow
      onChangeText={type}
      onBlur={() => !fault() && setTyping(undefined)}
    />
  );
}

export function FormQuantity<Values extends FieldValues>({
  label,
  quantity,
  takesMarks,
  ...bound
}: Bound<Values> & Pick<Props, 'label' | 'quantity' | 'takesMarks'>): ReactNode {
  const { ref, value, error, onChange } = useBound(bound);
  return (
    <QuantityField
      ref={ref}
      inForm
      label={label}
      quantity={quantity}
      takesMarks={takesMarks}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}
