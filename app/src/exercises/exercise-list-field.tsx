import type { Scope } from '@coached/domain/sync/scope';
import { union, without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button.tsx';
import { Field } from '../ui/field.tsx';
import { Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { ExercisePicker } from './exercise-picker.tsx';
import { useExercises } from './use-exercises.ts';

interface Props {
  label: string;
  /** Whose exercises are offered beside the library's. */
  scope: Scope;
  ids: readonly string[];
  onChange: (ids: string[]) => void;
}

export function ExerciseListField({ label, scope, ids, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const all = useExercises(scope);
  return (
    <Field label={label}>
      {ids
        .flatMap((id) => all.get(id) ?? [])
        .map(({ id, name }) => (
          <Row key={id}>
            <Text grow>{name}</Text>
            <IconButton
              label={t('app.remove', { name })}
              icon={X}
              onPress={() => onChange(without(ids, id))}
            />
          </Row>
        ))}
      <ExercisePicker
        scope={scope}
        label={t('exercises.editor.addAlternative', { list: label })}
        onPick={({ id }) => onChange(union(ids, [id]))}
      />
    </Field>
  );
}
