import { exerciseNote } from '@coached/domain/workouts/log';
import { TRAINING_MAX } from '@coached/domain/workouts/per-exercise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useCommand } from '../../sync/use-command.ts';
import { useRow } from '../../sync/use-rows.ts';
import { Row } from '../../ui/layout.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { Text } from '../../ui/text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';

export function PinnedNoteField({ exerciseId: id }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const { scope, isViewer } = usePerson();
  const label = t('workouts.player.notes.pinned');
  const value = useRow(scope, 'exerciseNotes', id)?.note ?? '';
  if (!isViewer) return <Text>{t('app.labelled', { label, value: value || t('app.none') })}</Text>;
  return (
    <SavedText
      label={label}
      hint={t('workouts.player.notes.pinnedHint')}
      schema={exerciseNote}
      value={value}
      onSave={(note) => run((command) => command.create(scope, 'exerciseNotes', { id, note }))}
    />
  );
}

export function TrainingMaxField({ exerciseId: id }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const { scope } = usePerson();
  return (
    <Row>
      <QuantityField
        label={t('workouts.exercise.trainingMax', { unit: useAmounts().symbol('weight') })}
        hint={t('workouts.exercise.trainingMaxHint')}
        quantity={TRAINING_MAX}
        value={useRow(scope, 'trainingMaxes', id)?.weightKg ?? undefined}
        optional
        onChange={(weightKg) =>
          run((command) =>
            command.create(scope, 'trainingMaxes', { id, weightKg: weightKg ?? null }),
          )
        }
      />
    </Row>
  );
}
