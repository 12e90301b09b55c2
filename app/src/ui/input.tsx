import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useFieldNote } from './field.tsx';
import { STAYS_ON_ENTER } from './keyboard';
import { FONT_FAMILY, makeStyles, RADIUS, TARGET, useColors } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  input: {
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.fill,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    // Safari on an iPhone zooms in on a field with smaller text.
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  invalid: { borderColor: colors.red },
}));

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A bare text box, for where a column heading or an icon stands for its label. */
export function Input({ label, invalid, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={useColors().muted}
      {...STAYS_ON_ENTER}
      {...useFieldNote()}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style, invalid && styles.invalid]}
    />
  );
}

export function TextField({ hint, error, grow, ...props }: InputProps & FieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error} grow={grow}>
      <Input {...props} invalid={error !== undefined} />
    </Field>
  );
}
