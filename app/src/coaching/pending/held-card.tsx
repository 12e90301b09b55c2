import type { Assignment } from '@coached/domain/coaching/assignment';
import { withdrawAssignment } from '@coached/domain/coaching/pending';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useCall } from '../../sync/use-call.ts';
import { useDates } from '../../time/use-dates.ts';
import { IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { AssignButtons, AssignmentIcon } from '../assigning/assign-buttons.tsx';

interface Props {
  inviteId: string;
  assignments: Assignment[];
  onChange: () => void;
}

/** What starts for a pending client when they join. */
export function HeldCard({ inviteId, assignments, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { today } = usePerson();
  const withdraw = useCall(withdrawAssignment, onChange);
  return (
    <Card flush title={t('coaching.pending.held')}>
      {assignments.map(({ kind, sourceId, title, startDate }) => (
        <ListRow
          key={sourceId}
          leading={<AssignmentIcon kind={kind} />}
          title={title}
          detail={facts(
            t(`coaching.assign.kinds.${kind}`),
            startDate > today && t('coaching.assign.from', { date: dates.day(startDate, 'short') }),
          )}
          trailing={
            <IconButton
              label={t('app.remove', { name: title })}
              icon={X}
              onPress={() => withdraw.mutate({ inviteId, sourceId })}
            />
          }
        />
      ))}
      <Stack style={{ padding: 16, paddingTop: 8 }}>
        {assignments.length === 0 && <Text color="muted">{t('coaching.pending.heldHint')}</Text>}
        <ErrorBanner error={withdraw.error} />
        <AssignButtons to={inviteId} />
      </Stack>
    </Card>
  );
}
