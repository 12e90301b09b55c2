import { createForm } from '@coached/client/checkins/forms';
import { questionsOf } from '@coached/domain/checkins/form';
import {
  type FormSketch,
  READY_MADE_FORMS,
  readyMadeForm,
} from '@coached/domain/checkins/ready-made';
import { accountScope } from '@coached/domain/sync/scope';
import { differenceBy, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentIcon } from '../../coaching/assigning/assign-buttons.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Card } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { useRepeatText } from '../use-repeat-text.ts';

/** The coach's check-in forms. A row opens its builder, or with `onPick`, is chosen. */
export function FormList({ onPick }: { onPick?: (formId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const repeatText = useRepeatText();
  const account = accountScope(client.userId);
  const forms = useRows(account, 'checkInForms');
  const questions = useRows(account, 'checkInQuestions');
  const open = onPick ?? ((formId: string): void => go.to('CheckInBuilder', { formId }));
  const readyMade = differenceBy(
    READY_MADE_FORMS.map((name) => readyMadeForm(name, t)),
    forms,
    ({ title }) => title,
  );
  const row = (form: FormSketch, onPress: () => void): ReactNode => (
    <ListRow
      key={form.title}
      leading={<AssignmentIcon kind="checkIn" />}
      title={form.title}
      detail={facts(
        repeatText(form.everyWeeks),
        t('checkIns.questions', { count: form.questions.length }),
      )}
      onPress={onPress}
    />
  );
  return (
    <List
      items={sortBy(forms, ['title'])}
      renderItem={(form) =>
        row({ ...form, questions: questionsOf(questions, form.id) }, () => open(form.id))
      }
      empty={null}
      footer={
        readyMade.length > 0 && (
          <Card flush title={t('checkIns.readyMade')}>
            {readyMade.map((form) => row(form, () => attempt(createForm(client, form).then(open))))}
          </Card>
        )
      }
    />
  );
}
