import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../navigation/tab-screen.tsx';
import { type Sections, useSections } from '../../navigation/use-sections.tsx';
import { RecipeList } from '../recipes/recipe-list.tsx';
import { TemplateList } from './template-list.tsx';

const SECTIONS: Sections = [
  { name: 'plans', title: 'nutrition.sections.plans', component: TemplateList },
  { name: 'recipes', title: 'nutrition.sections.recipes', component: RecipeList },
];

export function MealPlansScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('nutrition.mealPlans')} {...useSections(SECTIONS, section)} />;
}
