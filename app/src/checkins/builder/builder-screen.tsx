import { formEditor, type FormEditor } from '@coached/client/checkins/forms';
import {
  type CheckInForm,
  formFields,
  MAX_QUESTIONS,
  type Question,
  QUESTION_KINDS,
  type QuestionSketch,
  questionsOf,
  REPEAT_WEEKS,
} from '@coached/domain/checkins/form';
import { accountScope } from '@coached/domain/sync/scope';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuilderActions } from '../../coaching/assigning/builder-actions.tsx';
import { TemplatePublication } from '../../coaching/assigning/template-publication.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { WithRow } from '../../sync/with-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { useUndo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useRepeatText } from '../use-repeat-text.ts';
import { QuestionCard } from './question-card.tsx';

function AddQuestion({ onAdd }: { onAdd: (sketch: QuestionSketch) => void }): ReactNode {
  const { t } = useTranslation();
  const add = (kind: Question['kind']): void =>
    onAdd({
      kind,
      label: t(`checkIns.firstLabels.${kind}`),
      choices: kind === 'choice' ? t('checkIns.firstChoices') : '',
      bodyFields: kind === 'measurements' ? ['weightKg'] : [],
    });
  return (
    <Card title={t('checkIns.addQuestion')}>
      <Row wrap>
        {QUESTION_KINDS.map((kind) => (
          <Button
            key={kind}
            label={t(`checkIns.kinds.${kind}`)}
            icon={Plus}
            grow
            onPress={() => add(kind)}
          />
        ))}
      </Row>
    </Card>
  );
}

function Builder({ form }: { form: CheckInForm }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const repeatText = useRepeatText();
  const undo = useUndo();
  const questions = questionsOf(useRows(accountScope(client.userId), 'checkInQuestions'), form.id);
  const editor = formEditor(client, form, questions);
  const apply = (edit: ReturnType<FormEditor['edit']>): void => attempt(edit.then(undo.remember));
  return (
    <DetailScreen
      title={form.title}
      actions={
        <BuilderActions
          kind="checkIn"
          template={form}
          undo={undo}
          remove={editor.remove}
          restore={editor.restore}
        />
      }
    >
      <TemplatePublication kind="checkIn" templateId={form.id} />
      <Card>
        <SavedText
          label={t('checkIns.name')}
          schema={formFields.title}
          value={form.title}
          onSave={(title) => apply(editor.edit({ title }))}
        />
        <ChoiceField<number>
          label={t('checkIns.repeat')}
          options={REPEAT_WEEKS.map((value) => ({ value, label: repeatText(value) }))}
          value={form.everyWeeks}
          onChange={(everyWeeks) => apply(editor.edit({ everyWeeks }))}
        />
      </Card>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          questions={questions}
          onEdit={(fields) => apply(editor.editQuestion(question, fields))}
          onRemove={() => apply(editor.removeQuestion(question))}
        />
      ))}
      {questions.length < MAX_QUESTIONS && (
        <AddQuestion onAdd={(sketch) => apply(editor.addQuestion(sketch))} />
      )}
    </DetailScreen>
  );
}

export function CheckInBuilderScreen({ formId }: { formId: string }): ReactNode {
  return (
    <WithRow own entity="checkInForms" id={formId}>
      {(form) => <Builder key={form.id} form={form} />}
    </WithRow>
  );
}
