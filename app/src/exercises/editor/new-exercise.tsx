import { bareExercise } from '@coached/domain/exercises/own';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { NewButton } from '../../ui/new-button.tsx';

export function NewExercise(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  async function create(name: string): Promise<void> {
    const exercise = bareExercise({
      id: client.newId(),
      name,
      measure: 'reps',
      load: 'weighted',
      equipment: 'barbell',
    });
    await client.command((command) =>
      command.create(accountScope(client.userId), 'exercises', exercise),
    );
    go.to('ExerciseEditor', { exerciseId: exercise.id });
  }
  return <NewButton label={t('exercises.editor.new')} isMain onCreate={create} />;
}
