import { ownRack } from '@coached/client/workouts/settings';
import type { ExerciseKind } from '@coached/domain/exercises/exercise';
import { carryWeight, typeInSet } from '@coached/domain/workouts/running/sets';
import type { RunningSet } from '@coached/domain/workouts/running/workout';
import { quantityOf, type SetField } from '@coached/domain/workouts/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Input } from '../../ui/input.tsx';
import { keypadFor } from '../../units/keypad.ts';
import { useAmounts } from '../../units/use-amounts.ts';
import { useSetStyles } from './set-styles.ts';
import { useChange } from './use-workout.ts';

interface Props {
  set: RunningSet;
  field: SetField;
  exercise: ExerciseKind;
  invalid: boolean;
}

export function SetInput({ set, field, exercise, invalid }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useSetStyles();
  const amounts = useAmounts();
  const client = useClient();
  const change = useChange();
  const { dimension } = quantityOf(field, exercise);
  // Holds "62," on the way to "62,5", which the stored number cannot.
  const [typing, setTyping] = useState<string>();
  return (
    <Input
      {...keypadFor(dimension)}
      label={t(`workouts.player.fields.${field}`, { unit: amounts.symbol(dimension) })}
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
          change((workout) => carryWeight(workout, set.id, ownRack(client)));
        setTyping(undefined);
      }}
      style={[styles[field], styles.input, set.doneAt !== null && styles.clear]}
    />
  );
}
