import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Empty } from '../../ui/empty.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

export function NoPlan(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { scope, clientId } = usePerson();
  const hasRoutines = useRows(scope, 'routines').length > 0;
  const browse = (): void => go.toTab('Train', { section: 'library' });

  if (clientId) {
    return (
      <Empty icon={CalendarDays} title={t('programs.noPlan')}>
        <Button
          label={t('programs.assign.title')}
          kind="primary"
          onPress={() => go.to('Assign', { to: clientId })}
        />
      </Empty>
    );
  }
  // Someone who trains by their own routines needs the room for those.
  return hasRoutines ? (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={CalendarDays} />}
        title={t('today.noPlan')}
        onPress={browse}
      />
    </Card>
  ) : (
    <Empty icon={CalendarDays} title={t('today.noPlan')}>
      <Button label={t('programs.browse')} kind="primary" onPress={browse} />
    </Empty>
  );
}
