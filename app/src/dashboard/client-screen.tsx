import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { PersonThread } from '../chat/thread/thread-view.tsx';
import { AnswersSection } from '../checkins/answers/answers-section.tsx';
import { ForPerson } from '../coaching/for-person.tsx';
import { HabitsSection } from '../habits/habits-section.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { ReviewSection } from '../nutrition/diary/review-section.tsx';
import { PlanSection } from '../programs/plan/plan-section.tsx';
import { PROGRESS_SECTIONS } from '../progress/progress-screen.tsx';
import { facts } from '../strings/facts.ts';
import { Answered } from '../sync/answered.tsx';
import { Button } from '../ui/button.tsx';
import { Row } from '../ui/layout.tsx';
import { Split } from '../ui/split.tsx';
import { useIsWide } from '../ui/theme.ts';
import { HistoryList } from '../workouts/history-list.tsx';
import { ClientList } from './client-list.tsx';
import { AssignedSection } from './detail/assigned-section.tsx';
import { ClientMenu } from './detail/client-menu.tsx';
import { NotesSection } from './detail/notes-section.tsx';
import { useStepper } from './detail/use-stepper.tsx';
import type { OpenClient } from './roster/compact-row.tsx';
import { useArrangement } from './use-arrangement.ts';
import { useClientSearch } from './use-client-search.tsx';
import { useClients } from './use-clients.ts';
import { useTags } from './use-tags.ts';
import { WeekSection } from './week/week-section.tsx';

const SECTIONS: Sections = [
  { name: 'week', title: 'dashboard.week.title', component: WeekSection },
  { name: 'chat', title: 'chat.title', component: PersonThread },
  { name: 'plan', title: 'dashboard.plan', component: PlanSection },
  { name: 'logs', title: 'dashboard.logs', component: HistoryList },
  { name: 'habits', title: 'habits.title', component: HabitsSection },
  { name: 'check-ins', title: 'checkIns.title', component: AnswersSection },
  { name: 'meals', title: 'nutrition.meals', component: ReviewSection },
  ...PROGRESS_SECTIONS,
  { name: 'assigned', title: 'dashboard.assigned.title', component: AssignedSection },
  { name: 'notes', title: 'dashboard.notes.title', component: NotesSection },
];

function ClientDetail({
  section,
  stepper,
}: {
  section: string | undefined;
  stepper: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id, displayName, goal, level } = usePerson();
  const tags = useTags().of(id);
  const isWide = useIsWide();
  return (
    <DetailScreen
      title={displayName}
      subtitle={facts(
        level && t(`accounts.levels.${level}`),
        goal && t(`accounts.goals.${goal}`),
        ...(isWide ? tags : []),
      )}
      actions={
        <Row gap={2}>
          {stepper}
          <Button
            label={t('programs.assign.action')}
            kind="primary"
            icon={CalendarPlus}
            iconOnly={!isWide}
            onPress={() => go.to('Assign', { to: id })}
          />
          <ClientMenu />
        </Row>
      }
      {...useSections(SECTIONS, section)}
    />
  );
}

export function ClientScreen(open: OpenClient): ReactNode {
  const { t } = useTranslation();
  const answer = useClients();
  const search = useClientSearch(answer.data);
  const stepper = useStepper(useArrangement().apply(search.matches.clients), open);
  return (
    <Split
      listTitle={t('dashboard.title')}
      list={
        <>
          {search.field}
          <Answered answer={answer}>{() => <ClientList search={search} open={open} />}</Answered>
        </>
      }
    >
      <ForPerson clientId={open.clientId}>
        <ClientDetail section={open.section} stepper={stepper} />
      </ForPerson>
    </Split>
  );
}
