import {
  assignTemplate,
  startForm,
  TEMPLATE_KINDS,
  type TemplateKind,
} from '@coached/domain/coaching/assignment';
import { notFound } from '@coached/domain/contract/problem';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { FormList } from '../../checkins/builder/form-list.tsx';
import { ClientChooser } from '../../dashboard/client-chooser.tsx';
import { useClients } from '../../dashboard/use-clients.ts';
import { useRecipients } from '../../dashboard/use-recipients.ts';
import { HabitTemplateList } from '../../habits/templates/template-list.tsx';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { TemplateList } from '../../nutrition/planning/template-list.tsx';
import { Answered } from '../../sync/answered.tsx';
import { useCall } from '../../sync/use-call.ts';
import { useRow } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { Caption } from '../../ui/text.tsx';
import { toast } from '../../ui/toast';

const KINDS = {
  habit: { entity: 'habitTemplates', Templates: HabitTemplateList },
  checkIn: { entity: 'checkInForms', Templates: FormList },
} as const;

interface Params {
  kind: TemplateKind;
  /** Left out, the screen first asks which. */
  templateId?: string;
  /** A client or pending client who is already chosen. */
  to?: string;
}

function Recipients({ kind, templateId, to }: Params & { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const answer = useClients();
  const { id: coachId, today } = usePerson();
  const template = useRow(accountScope(coachId), KINDS[kind].entity, templateId);
  const { control, handleSubmit } = useSchemaForm(startForm, { startDate: today });
  const { count, recipients, chooser } = useRecipients(answer.data, to);
  const call = useCall(assignTemplate, () => {
    toast.success(t('programs.assign.done', { count }));
    go.back();
  });
  const assign = handleSubmit(({ startDate }) =>
    call.mutate({ kind, templateId, startDate, ...recipients }),
  );
  return (
    <DetailScreen
      title={t(`coaching.assign.titles.${kind}`)}
      subtitle={template?.title}
      width="form"
      fill
      footer={
        <>
          <ErrorBanner error={call.error} />
          <Button
            label={count > 0 ? t('programs.assign.to', { count }) : t('programs.assign.choose')}
            kind="primary"
            large
            disabled={count === 0}
            busy={call.isPending}
            onPress={() => void assign()}
          />
        </>
      }
    >
      <Answered answer={answer}>
        {() => (
          <ClientChooser
            {...chooser}
            header={
              <Card>
                <FormPicker
                  control={control}
                  name="startDate"
                  mode="date"
                  label={t('coaching.assign.startDate')}
                  min={today}
                />
                <Caption>{t(`coaching.assign.hints.${kind}`)}</Caption>
              </Card>
            }
          />
        )}
      </Answered>
    </DetailScreen>
  );
}

export function AssignTemplateScreen({
  kind,
  templateId,
  to,
}: Omit<Params, 'kind'> & { kind: TemplateKind | 'mealPlan' }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  if (kind === 'mealPlan')
    return (
      <DetailScreen title={t('coaching.assign.titles.mealPlan')} width="form" fill>
        <TemplateList
          onPick={(picked) => go.instead('AssignMealPlan', { to, templateId: picked })}
        />
      </DetailScreen>
    );
  if (!TEMPLATE_KINDS.includes(kind)) return <DeadEnd problem={notFound} />;
  if (templateId) return <Recipients kind={kind} templateId={templateId} to={to} />;
  const { Templates } = KINDS[kind];
  return (
    <DetailScreen title={t(`coaching.assign.titles.${kind}`)} width="form" fill>
      <Templates onPick={(picked) => go.to('AssignTemplate', { kind, to, templateId: picked })} />
    </DetailScreen>
  );
}
