import { type Parsed, parseQuantity, type Quantity } from '@coached/domain/units/quantity';
import { type ReactNode, useState } from 'react';
import { TextField } from '../ui/input.tsx';
import { keypadFor } from './keypad.ts';
import { useAmounts } from './use-amounts.ts';

interface Props {
  label: string;
  hint?: string;
  quantity: Quantity;
  value: number | undefined;
  optional?: boolean;
  /** Called only with what could be read. The rest stays in the field, with its reason. */
  onChange: (value: number | undefined) => void;
}

/** A stored number, typed and shown in the viewer's units. */
export function QuantityField({
  label,
  hint,
  quantity,
  value,
  optional,
  onChange,
}: Props): ReactNode {
  const amounts = useAmounts();
  const [typing, setTyping] = useState<{ text: string; before: number | undefined }>();
  const read = (text: string): Partial<Parsed> =>
    optional && text.trim() === '' ? {} : parseQuantity(text, quantity, amounts.system);
  const error = typing && read(typing.text).error;

  function type(text: string): void {
    const before = typing ? typing.before : value;
    const parsed = read(text);
    setTyping({ text, before });
    // On the way to a refused "5000" came "500", which nobody meant.
    onChange(parsed.error ? before : parsed.value);
  }

  return (
    <TextField
      {...keypadFor(quantity.dimension)}
      label={label}
      hint={hint}
      value={typing?.text ?? amounts.bare(value, quantity.dimension)}
      error={error}
      grow
      onChangeText={type}
      onBlur={() => !error && setTyping(undefined)}
    />
  );
}
