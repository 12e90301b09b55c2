import { startForm } from '@coached/domain/coaching/assignment';
import { allergyWarnings } from '@coached/domain/nutrition/plan';
import { assignMealPlan } from '@coached/domain/nutrition/routes';
import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { UnsavedGuard } from '../../navigation/unsaved-guard.tsx';
import { useCall } from '../../sync/use-call.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { ErrorBanner } from '../../ui/failure.tsx';
import { FormPicker, useSchemaForm } from '../../ui/form.tsx';
import { Caption } from '../../ui/text.tsx';
import { AllergyBanners, type Eater } from './allergy-banners.tsx';
import type { OpenTemplate } from './with-template.tsx';

interface Props extends OpenTemplate {
  title: string;
  action: string;
  eaters: Eater[];
  /** Pending clients, whose allergies are not known yet. */
  inviteIds?: string[];
  firstDay: Day;
  /** The choice of eaters is not what it began as. */
  isChanged?: boolean;
  onDone: () => void;
  /** Lays the screen out around the card that takes the start date. */
  children: (card: ReactNode) => ReactNode;
}

/** Puts a plan in force from a date, after warning of any meal that meets an eater's allergy. */
export function AssignForm({
  template,
  meals,
  title,
  action,
  eaters,
  inviteIds = [],
  firstDay,
  isChanged = false,
  onDone,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [planId] = useState(useClient().newId);
  const { today } = usePerson();
  const { control, handleSubmit, formState } = useSchemaForm(startForm, { startDate: firstDay });
  const call = useCall(assignMealPlan, onDone);
  const [isWarning, setWarning] = useState(false);
  const atRisk = eaters.filter(({ allergies }) => allergyWarnings(meals, allergies).length > 0);

  function assign(): void {
    setWarning(false);
    const clientIds = eaters.map(({ id }) => id);
    void handleSubmit(({ startDate }) =>
      call.mutate({ templateId: template.id, planId, clientIds, inviteIds, startDate }),
    )();
  }

  return (
    <DetailScreen
      title={title}
      subtitle={template.title}
      width="form"
      fill
      footer={
        <>
          <ErrorBanner error={call.error} />
          <Button
            label={action}
            kind="primary"
            large
            busy={call.isPending}
            disabled={eaters.length + inviteIds.length === 0}
            onPress={atRisk.length > 0 ? () => setWarning(true) : assign}
          />
        </>
      }
    >
      {children(
        <Card>
          <FormPicker
            control={control}
            name="startDate"
            mode="date"
            label={t('programs.startDate')}
            min={today}
          />
          <Caption>{t('nutrition.plan.repeats')}</Caption>
          {inviteIds.length > 0 && <Caption>{t('nutrition.plan.allergiesUnknown')}</Caption>}
        </Card>,
      )}
      {isWarning && (
        <Dialog
          title={t('nutrition.plan.allergyTitle')}
          onClose={() => setWarning(false)}
          actions={
            <>
              <Button
                label={t('nutrition.plan.allergyConfirm')}
                kind="danger"
                grow
                onPress={assign}
              />
              <Button
                label={t('app.cancel')}
                kind="primary"
                grow
                onPress={() => setWarning(false)}
              />
            </>
          }
        >
          {atRisk.map((eater) => (
            <AllergyBanners key={eater.id} eater={eater} meals={meals} />
          ))}
        </Dialog>
      )}
      <UnsavedGuard when={formState.isDirty || isChanged} saving={call} />
    </DetailScreen>
  );
}
