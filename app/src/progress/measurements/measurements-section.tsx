import { BODY_FIELDS, type Measurement } from '@coached/domain/progress/measurement';
import { orderBy } from 'es-toolkit';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { Awaited } from '../../sync/awaited.tsx';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { useHistory } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { ImportOffer } from '../../transfer/import-offer.tsx';
import { Empty } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { Text } from '../../ui/text.tsx';
import { useBodyWords } from '../use-body-words.ts';
import { EntryDialog } from './entry-dialog.tsx';
import { Overview } from './overview.tsx';

function EntryRow({ entry, onPress }: { entry: Measurement; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const words = useBodyWords();
  const { today, isViewer } = usePerson();
  const others = BODY_FIELDS.map((field) => {
    const value = entry[field];
    return (
      field !== 'weightKg' &&
      value != null &&
      t('progress.reading', { label: words.name(field), amount: words.amount(field, value) })
    );
  });
  return (
    <ListRow
      title={useDates().near(entry.date, today)}
      detail={facts(words.source(entry), ...others)}
      trailing={
        <>
          <SyncPill entity="measurements" id={entry.id} quiet />
          {entry.weightKg != null && (
            <Text variant="label" figures>
              {words.amount('weightKg', entry.weightKg)}
            </Text>
          )}
        </>
      }
      onPress={isViewer ? onPress : undefined}
    />
  );
}

export function MeasurementsSection(): ReactNode {
  const { t } = useTranslation();
  const { rows, isComplete, loadMore } = useHistory(usePerson().scope, 'measurements');
  const entries = useMemo(() => orderBy(rows, ['date', 'id'], ['desc']), [rows]);
  const [opened, setOpened] = useState<Measurement>();
  return (
    <>
      <List
        items={entries}
        firstScreenItems={3}
        header={entries.length > 0 && <Overview />}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
        onEndReached={loadMore}
        empty={
          isComplete ? (
            <Empty
              icon={Ruler}
              title={t('progress.noMeasurements')}
              text={t('progress.noMeasurementsHint')}
            >
              <ImportOffer />
            </Empty>
          ) : (
            <Awaited />
          )
        }
      />
      {opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
