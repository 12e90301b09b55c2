import type { Edit } from '@coached/domain/sync/entities';
import { EFFORTS, type WorkoutLog, workoutNote } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useCommand } from '../../sync/use-command.ts';
import { Card } from '../../ui/card.tsx';
import { ChooseOne } from '../../ui/chips.tsx';
import { Pill } from '../../ui/pill.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { Text } from '../../ui/text.tsx';

/** How hard a workout was, and a note: for the client to give, and the coach to read. */
export function Feedback({ log: { id, effort, note } }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const run = useCommand();
  const { scope, isViewer, coachId } = usePerson();
  const options = EFFORTS.map((value) => ({ value, label: t(`workouts.efforts.level${value}`) }));
  const edit = (fields: Edit<'workoutLogs'>): void =>
    run((command) => command.edit(scope, 'workoutLogs', id, fields));

  if (!isViewer) {
    const label = options.find(({ value }) => value === effort)?.label;
    if (!label && !note) return null;
    return (
      <Card title={t('workouts.feedback')} aside={label && <Pill label={label} tone="accent" />}>
        {note !== '' && <Text>{note}</Text>}
      </Card>
    );
  }
  return (
    <Card title={t('workouts.effort')}>
      <ChooseOne<number>
        label={t('workouts.effort')}
        even
        options={options}
        value={effort ?? undefined}
        onChange={(value) => edit({ effort: value === effort ? null : value })}
      />
      <SavedText
        label={t(coachId ? 'workouts.noteForCoach' : 'workouts.note')}
        multiline
        schema={workoutNote}
        value={note}
        onSave={(text) => edit({ note: text })}
      />
    </Card>
  );
}
