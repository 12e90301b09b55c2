import { isDay } from '@coached/domain/time/day';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { ForPerson } from '../coaching/for-person.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { IconButton } from '../ui/button.tsx';
import { DiarySection } from './diary/diary-section.tsx';
import { TemplateList } from './planning/template-list.tsx';
import { ShoppingSection } from './shopping-section.tsx';

const SECTIONS: Sections = [
  { name: 'diary', title: 'nutrition.sections.diary', component: DiarySection },
  { name: 'shopping', title: 'nutrition.sections.shopping', component: ShoppingSection },
  { name: 'plans', title: 'nutrition.sections.plans', component: TemplateList },
];

export function MealsScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <TabScreen
      title={t('nutrition.meals')}
      actions={
        <IconButton
          label={t('nutrition.profile.title')}
          icon={SlidersHorizontal}
          onPress={() => go.to('NutritionProfile')}
        />
      }
      {...useSections(SECTIONS, section)}
    />
  );
}

function ClientDiary({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('nutrition.meals')} subtitle={usePerson().displayName} fill>
      <DiarySection first={isDay(date) ? date : undefined} />
    </DetailScreen>
  );
}

export function ClientDayScreen({ clientId, date }: { clientId: string; date: string }): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <ClientDiary date={date} />
    </ForPerson>
  );
}
