import type { Entry } from '@coached/client/sync/outbox';
import { hasFailed } from '@coached/client/sync/unsent';
import { dayIn } from '@coached/domain/time/day';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { facts } from '../strings/facts.ts';
import { useSay } from '../strings/use-say.ts';
import { useDates } from '../time/use-dates.ts';
import { IconButton } from '../ui/button.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { StatePill } from './sync-pill.tsx';

export function UnsentRow({
  entry,
  onDiscard,
}: {
  entry: Entry;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const dates = useDates();
  const { timezone, today } = usePerson();
  const { intent, stamp } = entry.write;
  const title = intent.kind === 'create' && intent.row.title;
  return (
    <ListRow
      title={
        intent.kind === 'action'
          ? t(`sync.action.${intent.action}`)
          : t(`sync.intent.${intent.kind}`, { thing: t(`sync.entity.${intent.entity}`) })
      }
      detail={facts(
        typeof title === 'string' && title,
        dates.near(dayIn(timezone, stamp), today),
        entry.delivery.state === 'refused' && say(entry.delivery.problem.message),
      )}
      trailing={
        <>
          <StatePill state={hasFailed(entry) ? 'failed' : 'pending'} />
          {hasFailed(entry) && (
            <IconButton label={t('app.discard')} icon={Trash} onPress={onDiscard} />
          )}
        </>
      }
    />
  );
}
