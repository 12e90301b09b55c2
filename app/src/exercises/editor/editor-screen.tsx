import { deleteExercise, reviseExercise } from '@coached/client/exercises/editor';
import { noAccess } from '@coached/domain/contract/problem';
import { exerciseRemark } from '@coached/domain/exercises/exercise';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VideoField } from '../../media/video-field.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { useRow } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { Text } from '../../ui/text.tsx';
import { UndoButton, useUndo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { ExerciseListField } from '../exercise-list-field.tsx';
import { FactFields, LinesField } from './fact-fields.tsx';

export function ExerciseEditorScreen({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const undo = useUndo();
  const [isDeleting, setDeleting] = useState(false);
  const own = useRow(accountScope(client.userId), 'exercises', exerciseId);
  const bundled = useRow(LIBRARY, 'exercises', exerciseId);
  const hasArrived = useSelected(() =>
    ([LIBRARY, accountScope(client.userId)] as const).every(
      (scope) => client.arrived(scope) !== 'nothing',
    ),
  );
  if (!hasArrived) return <AwaitedScreen />;

  const exercise = own ?? bundled;
  if (!exercise) return <DeadEnd problem={noAccess} />;
  const edit = (fields: Edit<'exercises'>): void =>
    attempt(reviseExercise(client, exercise, fields).then(undo.remember));
  const removal = t(bundled ? 'exercises.editor.revert' : 'exercises.editor.delete');
  return (
    <DetailScreen
      title={exercise.name}
      subtitle={t('programs.editor.savesItself')}
      actions={<UndoButton undo={undo} />}
    >
      {bundled ? (
        <Text color="muted">{t('exercises.editor.bundled')}</Text>
      ) : (
        <FactFields exercise={exercise} edit={edit} />
      )}
      <VideoField
        label={t('exercises.editor.video')}
        value={exercise.videoKey}
        onChange={(videoKey) => edit({ videoKey: videoKey ?? bundled?.videoKey ?? null })}
      />
      <Card gap={16}>
        <SavedText
          label={t('exercises.editor.setup')}
          multiline
          schema={exerciseRemark}
          value={exercise.setup}
          onSave={(setup) => edit({ setup })}
        />
        <LinesField exercise={exercise} edit={edit} field="cues" />
        <SavedText
          label={t('workouts.exercise.mistake')}
          multiline
          schema={exerciseRemark}
          value={exercise.mistake}
          onSave={(mistake) => edit({ mistake })}
        />
        {(['easierIds', 'harderIds'] as const).map((field) => (
          <ExerciseListField
            key={field}
            label={t(`workouts.exercise.${field}`)}
            scope={LIBRARY}
            ids={exercise[field]}
            onChange={(ids) => edit({ [field]: ids })}
          />
        ))}
      </Card>
      {own && <Button label={removal} kind="danger" onPress={() => setDeleting(true)} />}
      {isDeleting && (
        <Confirm
          title={exercise.name}
          text={t('exercises.editor.deleteText')}
          confirm={removal}
          destructive
          onConfirm={() =>
            deleteExercise(client, exerciseId).then(() =>
              go.toTab('Programs', { section: 'exercises' }),
            )
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </DetailScreen>
  );
}
