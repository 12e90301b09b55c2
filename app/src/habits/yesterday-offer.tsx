import { isArchived, isDueOn } from '@coached/domain/habits/schedule';
import type { HabitStanding } from '@coached/domain/habits/standing';
import { addDays } from '@coached/domain/time/day';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Text } from '../ui/text.tsx';
import { CheckList } from './check-list.tsx';

/** An unticked yesterday breaks a streak only until it is ticked. */
export function YesterdayOffer({ habits }: { habits: readonly HabitStanding[] }): ReactNode {
  const { t } = useTranslation();
  const yesterday = addDays(usePerson().today, -1);
  const [isOpen, setOpen] = useState(false);
  const due = habits.filter((habit) => !isArchived(habit) && isDueOn(habit, yesterday));
  const count = due.filter(({ doneDays }) => !doneDays.has(yesterday)).length;
  const close = (): void => setOpen(false);
  return (
    <>
      {count > 0 && (
        <Banner
          icon={Undo}
          tone="gold"
          text={t('habits.leftYesterday', { count })}
          action={{ label: t('habits.review'), onPress: () => setOpen(true) }}
        />
      )}
      {isOpen && (
        <Dialog
          title={t('app.yesterday')}
          onClose={close}
          actions={<Button label={t('app.done')} kind="primary" grow onPress={close} />}
        >
          <Text color="muted">{t('habits.yesterdayHint')}</Text>
          <CheckList habits={due} day={yesterday} />
        </Dialog>
      )}
    </>
  );
}
