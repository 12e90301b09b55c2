import type { Exercise } from '@coached/domain/exercises/exercise';
import {
  bareExercise,
  type OwnExercise,
  ownExerciseForm,
  ownExerciseId,
} from '@coached/domain/exercises/own';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useClient } from '../sync/use-client.ts';
import { ChooseMany } from '../ui/chips.tsx';
import { Field } from '../ui/field.tsx';
import { FormChoice, FormText, useBound, useSchemaForm } from '../ui/form.tsx';
import { SaveDialog } from '../ui/save-dialog.tsx';
import { useFactOptions } from './use-fact-options.ts';

interface Props {
  /** With an id, the exercise to change. */
  from: Partial<Exercise>;
  onSaved?: (exercise: Exercise) => void;
  onClose: () => void;
}

export function OwnExerciseDialog({ from, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { scope } = usePerson();
  const {
    name,
    measure = 'reps',
    load = 'weighted',
    equipment = 'machine',
    muscleGroups = [],
  } = from;
  const form = useSchemaForm(ownExerciseForm, { name, measure, load, equipment, muscleGroups });
  const { control } = form;
  const muscles = useBound({ control, name: 'muscleGroups' });
  const options = useFactOptions();

  async function save(values: OwnExercise): Promise<void> {
    const exercise = { ...values, id: from.id ?? ownExerciseId(client.newId()) };
    await client.command((command) => command.act(scope, 'saveOwnExercise', exercise));
    onSaved?.(bareExercise(exercise));
  }

  return (
    <SaveDialog
      title={t(`workouts.ownExercise.${from.id ? 'edit' : 'create'}`)}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('workouts.ownExercise.name')} />
      {(['measure', 'load', 'equipment'] as const).map((field) => (
        <FormChoice
          key={field}
          control={control}
          name={field}
          label={t(`workouts.ownExercise.${field}`)}
          options={options[field]}
        />
      ))}
      <Field label={t('workouts.ownExercise.muscles')}>
        <ChooseMany
          label={t('workouts.ownExercise.muscles')}
          options={options.muscles}
          value={muscles.value}
          onChange={muscles.onChange}
        />
      </Field>
    </SaveDialog>
  );
}
