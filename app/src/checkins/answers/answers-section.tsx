import { uniqBy } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { AssignButtons } from '../../coaching/assigning/assign-buttons.tsx';
import { useRows } from '../../sync/use-rows.ts';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Section } from '../../ui/screen.tsx';
import { AssignedCheckIn } from '../assigned-check-in.tsx';
import { AnswerTable, useCheckInAnswers } from './answer-table.tsx';

/** For the coach: each check-in's answers across the weeks, and what is still being asked. */
export function AnswersSection(): ReactNode {
  const { t } = useTranslation();
  const { id, scope } = usePerson();
  const asked = useRows(scope, 'checkIns');
  const answers = useCheckInAnswers();
  return (
    <Section>
      {answers.length === 0 && (
        <Empty icon={ClipboardCheck} title={t('checkIns.none')} text={t('checkIns.noneHint')} />
      )}
      {uniqBy(answers, ({ checkInId }) => checkInId).map(({ checkInId, title }) => (
        <AnswerTable
          key={checkInId}
          title={title}
          answers={answers.filter((each) => each.checkInId === checkInId)}
        />
      ))}
      {asked.length > 0 && (
        <Card flush>
          {asked.map((checkIn) => (
            <AssignedCheckIn key={checkIn.id} checkIn={checkIn} />
          ))}
        </Card>
      )}
      <AssignButtons to={id} kinds={['checkIn']} />
    </Section>
  );
}
