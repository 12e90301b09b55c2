import { listAllergies } from '@coached/domain/nutrition/routes';
import { changesRows } from '@coached/domain/sync/live';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ClientChooser } from '../../dashboard/client-chooser.tsx';
import { useClients } from '../../dashboard/use-clients.ts';
import { useRecipients } from '../../dashboard/use-recipients.ts';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useRole } from '../../navigation/use-role.ts';
import { Unanswered } from '../../sync/answered.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { toast } from '../../ui/toast';
import { useNutritionProfile } from '../use-diary.ts';
import { AssignForm } from './assign-form.tsx';
import { type OpenTemplate, WithTemplate } from './with-template.tsx';

function ForSelf(open: OpenTemplate): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id, displayName: name, today } = usePerson();
  const eaters = [{ id, name, allergies: useNutritionProfile()?.allergies ?? [] }];
  const title = t('nutrition.plan.start');
  return (
    <AssignForm
      {...open}
      title={title}
      action={title}
      eaters={eaters}
      firstDay={today}
      onDone={() => go.toTab('Meals')}
    >
      {(card) => card}
    </AssignForm>
  );
}

function ForClients({ to, ...open }: OpenTemplate & { to: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const roster = useClients();
  const allergies = useAnswer(listAllergies, {}, { live: changesRows });
  const { count, recipients, chooser, firstDay, isChanged } = useRecipients(roster.data, to);
  const title = t('nutrition.plan.assign');
  const [clients, known] = [roster.data?.clients, allergies.data?.clients];

  if (!clients || !known) {
    return (
      <DetailScreen title={title} width="form">
        <Unanswered {...(clients ? allergies : roster)} />
      </DetailScreen>
    );
  }
  const eaters = clients
    .filter(({ id }) => recipients.clientIds.includes(id))
    .map(({ id, displayName: name }) => ({
      id,
      name,
      allergies: known.find((each) => each.id === id)?.allergies ?? [],
    }));

  return (
    <AssignForm
      {...open}
      title={title}
      action={count > 0 ? t('programs.assign.to', { count }) : t('programs.assign.choose')}
      eaters={eaters}
      inviteIds={recipients.inviteIds}
      firstDay={firstDay}
      isChanged={isChanged}
      onDone={() => {
        toast.success(t('programs.assign.done', { count }));
        go.back();
      }}
    >
      {(card) => <ClientChooser header={card} {...chooser} />}
    </AssignForm>
  );
}

export function AssignMealPlanScreen({
  templateId,
  to,
}: {
  templateId: string;
  to?: string;
}): ReactNode {
  const isCoach = useRole() === 'coach';
  return (
    <WithTemplate templateId={templateId}>
      {(open) => (isCoach ? <ForClients {...open} to={to} /> : <ForSelf {...open} />)}
    </WithTemplate>
  );
}
