import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import type { RunningSet } from '@coached/domain/workouts/running';
import { carryWeight, typeInSet } from '@coached/domain/workouts/running-sets';
import { SET_QUANTITIES, type SetField } from '@coached/domain/workouts/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Input } from '../../ui/input.tsx';
import { keypadFor } from '../../units/keypad.ts';
import { useAmounts } from '../../units/use-amounts.ts';
import { useChange } from './use-change.ts';

export const SET_INPUT_WIDTH = 68;

const styles = StyleSheet.create({
  input: {
    width: SET_INPUT_WIDTH,
    paddingHorizontal: 2,
    borderColor: 'transparent',
    textAlign: 'center',
    fontSize: 17,
    fontWeight: '600',
  },
  done: { backgroundColor: 'transparent' },
});

export function useFieldHeading(): (field: SetField, exercise: ExerciseKind) => string {
  const { t } = useTranslation();
  const amounts = useAmounts();
  return (field, { load }) => {
    const unit = amounts.symbol(SET_QUANTITIES[field].dimension);
    if (field === 'reps' || field === 'seconds') return t(`workouts.fields.${field}`);
    return field === 'weightKg' && (load === 'added' || load === 'assisted')
      ? t(`workouts.loads.${load}`, { unit })
      : unit;
  };
}

export function SetInput({
  set,
  field,
  invalid,
}: {
  set: RunningSet;
  field: SetField;
  invalid: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const change = useChange();
  const { dimension } = SET_QUANTITIES[field];
  // Holds "62," on the way to "62,5", which the stored number cannot.
  const [typing, setTyping] = useState<string>();
  return (
    <Input
      {...keypadFor(dimension)}
      label={t(`workouts.fields.${field}`, { unit: amounts.symbol(dimension) })}
      value={typing ?? set.unreadable[field] ?? amounts.bare(set.values[field], dimension)}
      invalid={invalid}
      onChangeText={(typed) => {
        setTyping(typed);
        change((workout) =>
          typeInSet(workout, { setId: set.id, field, typed, units: amounts.system }),
        );
      }}
      onBlur={() => {
        if (typing !== undefined && field === 'weightKg')
          change((workout) => carryWeight(workout, set.id));
        setTyping(undefined);
      }}
      style={[styles.input, set.doneAt !== null && styles.done]}
    />
  );
}
