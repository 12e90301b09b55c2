import { openRoundsOn, type Round } from '@coached/domain/checkins/check-in';
import type { Day } from '@coached/domain/time/day';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useRows } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

/** The check-ins' part of Today. One that is not answered stays on today until the next comes. */
export function DayCheckIns({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dates = useDates();
  const { scope, today } = usePerson();
  const answers = useRows(scope, 'checkInAnswers');
  const sent = answers.filter(({ date }) => date === day);
  const open = openRoundsOn(useRows(scope, 'checkIns'), answers, day).filter(
    ({ dueDate }) => day === today || (day > today && day === dueDate),
  );
  if (open.length + sent.length === 0) return null;

  function dueText({ dueDate }: Round): string {
    if (day > today) return t('checkIns.due');
    return dueDate === today
      ? t('checkIns.dueToday')
      : t('checkIns.dueSince', { date: dates.day(dueDate, 'short') });
  }

  return (
    <Card flush>
      {open.map((round) => (
        <ListRow
          key={round.id}
          leading={<IconTile glyph={ClipboardCheck} tone="gold" />}
          title={round.checkIn.title}
          detail={facts(
            dueText(round),
            t('checkIns.questions', { count: round.checkIn.questions.length }),
          )}
          onPress={
            day === today ? () => go.to('CheckIn', { checkInId: round.checkIn.id }) : undefined
          }
        />
      ))}
      {sent.map(({ id, title }) => (
        <ListRow
          key={id}
          leading={<IconTile glyph={Check} tone="accent" />}
          title={title}
          detail={t('checkIns.answered')}
          onPress={() => go.to('CheckInAnswer', { answerId: id })}
        />
      ))}
    </Card>
  );
}
