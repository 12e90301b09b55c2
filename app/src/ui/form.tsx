import { messageIn } from '@coached/domain/contract/validate';
import type { Message } from '@coached/domain/strings/message';
import { yupResolver } from '@hookform/resolvers/yup';
import { createContext, type ReactNode, use } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { ObjectSchema } from 'yup';
import { ChoiceField, type Option } from './chips.tsx';
import { Field, type FieldProps } from './field.tsx';
import { type InputProps, TextField } from './input.tsx';
import { onEnter } from './keyboard';
import { Picker } from './picker';
import type { PickerProps } from './picker-props.ts';

export function useSchemaForm<Values extends FieldValues>(
  schema: ObjectSchema<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  // yup's output type cannot be resolved while Values is generic.
  return useForm({ resolver: yupResolver(schema) as unknown as Resolver<Values>, defaultValues });
}

export interface Bound<Values extends FieldValues, Name = FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
}

export function useBound<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
}: Bound<Values, Name>): ControllerRenderProps<Values, Name> & { error?: Message } {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error && messageIn(fieldState.error.message) };
}

/** What Enter does in the one-line fields of a form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export function useEnterSubmits(): TextInputProps | undefined {
  const submit = use(SubmitContext);
  return submit && onEnter(submit);
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & InputProps & FieldProps): ReactNode {
  const { ref, value, error, onChange, onBlur } = useBound({ control, name });
  const enterSubmits = useEnterSubmits();
  return (
    <TextField
      {...(!props.multiline && enterSubmits)}
      {...props}
      ref={ref}
      value={value}
      error={error ?? props.error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormChoice<Values extends FieldValues>({
  label,
  hint,
  options,
  ...bound
}: Bound<Values> & FieldProps & { options: readonly Option<string>[] }): ReactNode {
  const { ref, value, error, onChange } = useBound(bound);
  return (
    <ChoiceField
      ref={ref}
      label={label}
      hint={hint}
      error={error && { key: 'form.choose' }}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function FormPicker<Values extends FieldValues>({
  control,
  name,
  grow,
  ...props
}: Bound<Values> & Omit<PickerProps, 'value' | 'onChange'> & FieldProps): ReactNode {
  const { value, error, onChange } = useBound({ control, name });
  return (
    <Field label={props.label} error={error} grow={grow}>
      <Picker {...props} value={value} onChange={onChange} />
    </Field>
  );
}
