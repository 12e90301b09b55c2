import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { PersonThread } from '../chat/thread/thread-view.tsx';
import { EndCoaching } from '../coaching/end-coaching.tsx';
import { ForPerson } from '../coaching/for-person.tsx';
import { HabitsSection } from '../habits/habits-section.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { ReviewSection } from '../nutrition/diary/review-section.tsx';
import { PlanSection } from '../programs/plan/plan-section.tsx';
import { PROGRESS_SECTIONS } from '../progress/progress-screen.tsx';
import { facts } from '../strings/facts.ts';
import { Button } from '../ui/button.tsx';
import { Split } from '../ui/split.tsx';
import { HistoryList } from '../workouts/history-list.tsx';
import { ClientList } from './client-list.tsx';

const SECTIONS: Sections = [
  { name: 'logs', title: 'dashboard.logs', component: HistoryList },
  { name: 'plan', title: 'dashboard.plan', component: PlanSection },
  { name: 'habits', title: 'habits.title', component: HabitsSection },
  { name: 'meals', title: 'nutrition.meals', component: ReviewSection },
  ...PROGRESS_SECTIONS,
  { name: 'chat', title: 'chat.title', component: PersonThread },
];

function ClientDetail({ section }: { section: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id, displayName, goal, level } = usePerson();
  return (
    <DetailScreen
      title={displayName}
      subtitle={facts(level && t(`accounts.levels.${level}`), goal && t(`accounts.goals.${goal}`))}
      actions={
        <>
          <EndCoaching />
          <Button
            label={t('programs.assign.action')}
            kind="primary"
            onPress={() => go.to('Assign', { to: id })}
          />
        </>
      }
      {...useSections(SECTIONS, section)}
    />
  );
}

export function ClientScreen({
  clientId,
  section,
}: {
  clientId: string;
  section?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Split listTitle={t('dashboard.title')} list={<ClientList currentId={clientId} />}>
      <ForPerson clientId={clientId}>
        <ClientDetail section={section} />
      </ForPerson>
    </Split>
  );
}
