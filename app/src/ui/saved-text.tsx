import type { Schema } from '@coached/domain/contract/fields';
import { faultIn } from '@coached/domain/contract/validate';
import { debounce } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldProps } from './field.tsx';
import { type InputProps, TextField } from './input.tsx';

const PAUSE_MS = 400;

interface Props extends Omit<InputProps & FieldProps, 'value'> {
  value: string;
  schema: Schema<string>;
  /** How long typing must pause. */
  pauseMs?: number;
  onSave: (value: string) => void;
}

/** A field of a stored row. It saves when typing pauses, and when it is left or closed. */
export function SavedText({
  value,
  schema,
  pauseMs = PAUSE_MS,
  onSave,
  ...props
}: Props): ReactNode {
  const [typed, setTyped] = useState<string>();
  const [isFocused, setFocused] = useState(false);
  const [soon] = useState(() => debounce((save: () => void) => save(), pauseMs));
  useEffect(() => soon.flush, [soon]);
  // The stored value shows again once it has caught up, so that other devices' edits appear.
  if (!isFocused && typed === value) setTyped(undefined);

  return (
    <TextField
      {...props}
      value={typed ?? value}
      error={faultIn(schema, typed ?? value)}
      onChangeText={(text) => {
        setTyped(text);
        soon(() => !faultIn(schema, text) && onSave(text));
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        soon.flush();
      }}
    />
  );
}
