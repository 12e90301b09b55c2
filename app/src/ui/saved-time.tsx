import { type ReactNode, useState } from 'react';
import { Field } from './field.tsx';
import { Picker } from './picker';

/** A time of day in a stored row, which saves as soon as it is whole. */
export function SavedTime({
  label,
  value,
  onSave,
}: {
  label: string;
  value: string;
  onSave: (time: string) => void;
}): ReactNode {
  const [typed, setTyped] = useState<string>();
  if (typed === value) setTyped(undefined);
  function type(time: string): void {
    setTyped(time);
    if (time) onSave(time);
  }
  return (
    <Field label={label} error={typed === '' ? { key: 'form.time' } : undefined}>
      <Picker label={label} mode="time" value={typed ?? value} onChange={type} />
    </Field>
  );
}
