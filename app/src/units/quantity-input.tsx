import type { Message } from '@coached/domain/strings/message';
import { parseQuantity, type Quantity } from '@coached/domain/units/quantity';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Bound, useBound } from '../ui/form.tsx';
import { TextField } from '../ui/input.tsx';
import { keypadFor } from './keypad.ts';
import { useAmounts } from './use-amounts.ts';

interface Props {
  label: string;
  quantity: Quantity;
  value: number;
  error?: Message;
  onChange: (value: number) => void;
}

/** A number in a form. It is NaN while the field is empty or unreadable, which no schema accepts. */
export function QuantityInput({ label, quantity, value, error, onChange }: Props): ReactNode {
  const amounts = useAmounts();
  const [typed, setTyped] = useState('');
  const read = (text: string): number => parseQuantity(text, quantity, amounts.system).value ?? NaN;
  const text = Object.is(read(typed), value) ? typed : amounts.bare(value, quantity.dimension);
  const missing = error && ({ key: 'form.required' } as const);
  return (
    <TextField
      {...keypadFor(quantity.dimension)}
      label={label}
      value={text}
      error={text === '' ? missing : (parseQuantity(text, quantity, amounts.system).error ?? error)}
      grow
      onChangeText={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
    />
  );
}

export function FormQuantity<Values extends FieldValues>({
  label,
  quantity,
  ...bound
}: Bound<Values> & Pick<Props, 'label' | 'quantity'>): ReactNode {
  const { value, error, onChange } = useBound(bound);
  return (
    <QuantityInput
      label={label}
      quantity={quantity}
      value={value ?? NaN}
      error={error}
      onChange={onChange}
    />
  );
}
