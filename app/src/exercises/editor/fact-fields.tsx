import { linesIn, typedLines } from '@coached/domain/contract/lines';
import { type Exercise, exerciseFacts, exerciseSchema } from '@coached/domain/exercises/exercise';
import type { Edit } from '@coached/domain/sync/entities';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card.tsx';
import { ChoiceField, ChooseMany } from '../../ui/chips.tsx';
import { Field } from '../../ui/field.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useFactOptions } from '../use-fact-options.ts';

export interface FieldsProps {
  exercise: Exercise;
  edit: (fields: Edit<'exercises'>) => void;
}

/** A list of short texts, typed one to a line. */
export function LinesField({
  exercise,
  edit,
  field,
}: FieldsProps & { field: 'cues' | 'nicknames' }): ReactNode {
  const { t } = useTranslation();
  return (
    <SavedText
      label={t(`exercises.editor.${field}`)}
      multiline
      schema={typedLines(exerciseSchema.pick([field]), field)}
      value={exercise[field].join('\n')}
      onSave={(typed) => edit({ [field]: uniq(linesIn(typed)) })}
    />
  );
}

/** What an exercise is. A bundled one's facts are fixed, since clients' history depends on them. */
export function FactFields({ exercise, edit }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = useFactOptions();
  return (
    <Card gap={16}>
      <SavedText
        label={t('workouts.ownExercise.name')}
        schema={exerciseFacts.name}
        value={exercise.name}
        onSave={(name) => edit({ name })}
      />
      <LinesField exercise={exercise} edit={edit} field="nicknames" />
      {(['measure', 'load', 'equipment'] as const).map((field) => (
        <ChoiceField<string>
          key={field}
          label={t(`workouts.ownExercise.${field}`)}
          options={options[field]}
          value={exercise[field]}
          onChange={(value) => edit({ [field]: value })}
        />
      ))}
      {(['muscleGroups', 'secondaryMuscles'] as const).map((field) => {
        const label = t(
          field === 'muscleGroups' ? 'workouts.ownExercise.muscles' : 'exercises.editor.helping',
        );
        return (
          <Field key={field} label={label}>
            <ChooseMany
              label={label}
              options={options.muscles}
              value={exercise[field]}
              onChange={(muscles) => edit({ [field]: muscles })}
            />
          </Field>
        );
      })}
    </Card>
  );
}
