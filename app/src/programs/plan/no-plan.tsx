import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';

export function NoPlan(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { clientId } = usePerson();
  return clientId ? (
    <Empty icon={CalendarDays} title={t('programs.noPlan')}>
      <Button
        label={t('programs.assign.title')}
        kind="primary"
        onPress={() => go.to('Assign', { to: clientId })}
      />
    </Empty>
  ) : (
    <Empty icon={CalendarDays} title={t('today.noPlan')}>
      <Button
        label={t('programs.browse')}
        kind="primary"
        onPress={() => go.toTab('Train', { section: 'library' })}
      />
    </Empty>
  );
}
