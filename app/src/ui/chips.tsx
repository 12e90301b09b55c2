import { xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { Touchable } from './elements';
import { Field, type FieldProps, useFieldNote } from './field.tsx';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { tabStop } from './tab-order';
import { Text } from './text.tsx';
import { makeStyles, RADIUS, TARGET } from './theme.ts';

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  // The tick takes the place of some padding, so that choosing a chip moves no other.
  chosen: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    paddingHorizontal: 6,
    gap: 2,
  },
  even: { flexGrow: 1, minWidth: 36, paddingHorizontal: 0 },
  evenChosen: { backgroundColor: colors.accent },
}));

export interface Option<Value> {
  value: Value;
  label: string;
  /** The name for screen readers, where the label is an abbreviation. */
  name?: string;
}

interface GroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** Short labels that share out a row. */
  even?: boolean;
  /** The first chip, which a form focuses if nothing was chosen. */
  ref?: Ref<ComponentRef<typeof View>>;
}

interface ChipsProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly (Value | undefined)[];
  onPress: (value: Value) => void;
}

function Chips<Value>({
  label,
  options,
  even,
  ref,
  role,
  chosen,
  onPress,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const chosenInk = even ? 'onAccent' : 'accent';
  const entry = options.find(({ value }) => chosen.includes(value)) ?? options[0];
  return (
    <Row
      wrap
      gap={even ? 4 : 8}
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      {...useFieldNote()}
    >
      {options.map((option) => {
        const isChosen = chosen.includes(option.value);
        return (
          <Touchable
            key={option.name ?? option.label}
            role={role}
            aria-label={option.name ?? option.label}
            aria-checked={isChosen}
            ref={option === entry ? ref : undefined}
            {...tabStop(role === 'checkbox' || option === entry)}
            onPress={() => onPress(option.value)}
            style={[
              styles.chip,
              isChosen && styles.chosen,
              even && [styles.even, isChosen && styles.evenChosen],
            ]}
          >
            {isChosen && !even && <Icon glyph={Check} color="accent" size={14} />}
            <Text variant={even ? 'tag' : 'body'} color={isChosen ? chosenInk : 'text'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface OneProps<Value> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChooseOne<Value>({ value, onChange, ...props }: OneProps<Value>): ReactNode {
  return <Chips {...props} role="radio" chosen={[value]} onPress={onChange} />;
}

export function ChoiceField<Value>({
  hint,
  error,
  ...props
}: OneProps<Value> & FieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChooseOne {...props} />
    </Field>
  );
}

export function ChooseMany<Value>({
  value,
  onChange,
  ...props
}: GroupProps<Value> & { value: Value[]; onChange: (values: Value[]) => void }): ReactNode {
  return (
    <Chips
      {...props}
      role="checkbox"
      chosen={value}
      onPress={(each) => onChange(xor(value, [each]))}
    />
  );
}
