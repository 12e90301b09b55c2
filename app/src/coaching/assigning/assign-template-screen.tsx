import {
  assignTemplate,
  startForm,
  TEMPLATE_KINDS,
  type TemplateKind,
} from '@coached/domain/coaching/assignment';
import { notFound } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { FormList } from '../../checkins/builder/form-list.tsx';
import { NewCheckIn } from '../../checkins/builder/new-check-in.tsx';
import { ClientChooser } from '../../dashboard/client-chooser.tsx';
import { useClients } from '../../dashboard/use-clients.ts';
import { useRecipients } from '../../dashboard/use-recipients.ts';
import { NewHabit } from '../../habits/templates/new-habit.tsx';
import { HabitTemplateList } from '../../habits/templates/template-list.tsx';
import { DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { UnsavedGuard } from '../../navigation/unsaved-guard.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { TemplateList } from '../../nutrition/planning/template-list.tsx';
import { Answered } from '../../sync/answered.tsx';
import { useCall } from '../../sync/use-call.ts';
import { WithRow } from '../../sync/with-row.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { Caption } from '../../ui/text.tsx';
import { toast } from '../../ui/toast';

const KINDS = {
  habit: { entity: 'habitTemplates', Templates: HabitTemplateList, New: NewHabit },
  checkIn: { entity: 'checkInForms', Templates: FormList, New: NewCheckIn },
} as const;

interface Params {
  kind: TemplateKind;
  /** Left out, the screen first asks which. */
  templateId?: string;
  /** A client or pending client who is already chosen. */
  to?: string;
}

function Recipients({
  kind,
  templateId,
  title,
  to,
}: Params & { templateId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const answer = useClients();
  const { today } = usePerson();
  const { control, handleSubmit, formState } = useSchemaForm(startForm, { startDate: today });
  const { count, recipients, chooser, isChanged } = useRecipients(answer.data, to);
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
      subtitle={title}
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
      <UnsavedGuard when={formState.isDirty || isChanged} saving={call} />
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
  const { entity, Templates, New } = KINDS[kind];
  if (templateId)
    return (
      <WithRow own entity={entity} id={templateId}>
        {({ title }) => <Recipients kind={kind} templateId={templateId} title={title} to={to} />}
      </WithRow>
    );
  return (
    <DetailScreen title={t(`coaching.assign.titles.${kind}`)} actions={<New />} width="form" fill>
      <Templates onPick={(picked) => go.to('AssignTemplate', { kind, to, templateId: picked })} />
    </DetailScreen>
  );
}
