import type { CheckIn } from '@coached/domain/checkins/check-in';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { AssignmentIcon } from '../coaching/assigning/assign-buttons.tsx';
import { facts } from '../strings/facts.ts';
import { useClient } from '../sync/use-client.ts';
import { useDates } from '../time/use-dates.ts';
import { Button } from '../ui/button.tsx';
import { Confirm } from '../ui/dialog.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useRepeatText } from './use-repeat-text.ts';

/** A check-in that the client on screen is being asked, with the coach's way to stop it. */
export function AssignedCheckIn({
  checkIn: { id, title, everyWeeks, startDate },
}: {
  checkIn: CheckIn;
}): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const { scope } = usePerson();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        leading={<AssignmentIcon kind="checkIn" />}
        title={title}
        detail={facts(
          useRepeatText()(everyWeeks),
          useDates().day(startDate, everyWeeks > 0 ? 'weekday' : 'short'),
        )}
        trailing={<Button label={t('checkIns.stop')} onPress={() => setAsking(true)} />}
      />
      {isAsking && (
        <Confirm
          title={t('checkIns.stopTitle', { title })}
          text={t('checkIns.stopText')}
          confirm={t('checkIns.stop')}
          destructive
          onConfirm={() => client.command((command) => command.delete(scope, 'checkIns', id))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
