import { type CheckInAnswer, questionsAcross } from '@coached/domain/checkins/answer';
import { orderBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Pager } from '../../ui/pager.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, useIsWide } from '../../ui/theme.ts';
import { AnswerCell } from './answer-cell.tsx';

const useStyles = makeStyles((colors) => ({
  question: { borderTopWidth: 1, borderColor: colors.line, paddingTop: 10 },
}));

/** The answers of the person on screen, newest first. */
export function useCheckInAnswers(): CheckInAnswer[] {
  const { scope } = usePerson();
  useShelf(scope, 'checkInAnswers', '');
  return orderBy(useRows(scope, 'checkInAnswers'), ['date', 'id'], ['desc']);
}

interface Props {
  title: string;
  /** Of one check-in, newest first. */
  answers: readonly CheckInAnswer[];
  currentId?: string;
}

/** A check-in's answers side by side, the newest on the right, a few weeks at a time. */
export function AnswerTable({ title, answers, currentId }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const styles = useStyles();
  const dates = useDates();
  const { clientId, today } = usePerson();
  const across = useIsWide() ? 4 : 2;
  const [steps, setSteps] = useState(0);
  const current = answers.findIndex(({ id }) => id === currentId);
  const skipped = Math.max(0, Math.min(current, answers.length - across)) - steps;
  const newestFirst = answers.slice(skipped, skipped + across);
  const shown = [...newestFirst].reverse();
  return (
    <Card role="group" aria-label={title}>
      <Pager
        title={title}
        earlier={t('checkIns.earlier')}
        later={t('checkIns.later')}
        isEarliest={skipped + across >= answers.length}
        isLatest={skipped === 0}
        onStep={(step) => setSteps(steps + step)}
      />
      <Row gap={12}>
        {shown.map(({ id, date }) => (
          <Stack key={id} grow>
            <Button
              label={dates.near(date, today)}
              name={t('checkIns.open', { title, date: dates.near(date, today) })}
              kind={id === currentId ? 'primary' : 'secondary'}
              onPress={() => go.to('CheckInAnswer', { answerId: id, clientId })}
            />
          </Stack>
        ))}
      </Row>
      {questionsAcross(newestFirst).map(({ id, label }) => (
        <Stack key={id} role="group" aria-label={label} gap={4} style={styles.question}>
          <Text variant="tag" color="muted">
            {label}
          </Text>
          <Row top gap={12}>
            {shown.map((answer) => (
              <Stack key={answer.id} gap={0} grow>
                <AnswerCell answer={answer} questionId={id} />
              </Stack>
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
