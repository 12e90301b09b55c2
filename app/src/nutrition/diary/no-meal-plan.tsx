import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';

export function NoMealPlan(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { clientId, isViewer } = usePerson();
  return (
    <Empty
      icon={Utensils}
      title={t('nutrition.diary.noPlan')}
      text={isViewer ? t('nutrition.diary.noPlanHint') : undefined}
    >
      <Button
        label={t(`nutrition.diary.${isViewer ? 'planMyWeek' : 'draftFor'}`)}
        kind="primary"
        onPress={() => go.to('DraftMealPlan', { clientId })}
      />
    </Empty>
  );
}
