import { createTemplate } from '@coached/client/nutrition/templates';
import { NEW_TEMPLATE } from '@coached/domain/nutrition/plan';
import type { NutritionProfile } from '@coached/domain/nutrition/profile';
import { tailorWeek } from '@coached/domain/nutrition/tailor';
import { proposeTargets } from '@coached/domain/nutrition/targets';
import { compact, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { useRecipes } from '../recipes/use-recipes.tsx';
import { saveDraftNotes } from './draft-notes.tsx';
import { ProfileForm } from './profile-form.tsx';

export function ProfileScreen({ clientId }: { clientId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ForPerson clientId={clientId}>
      <ProfileForm action={t('app.save')} onSaved={useGo().back} />
    </ForPerson>
  );
}

function DraftForm(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const { load } = useRecipes();
  const { scope, goal, today, clientId, displayName: name } = usePerson();
  const training = useRows(scope, 'enrollments').find(({ state }) => state === 'active');

  async function draft(profile: NutritionProfile): Promise<void> {
    const { targets, noDeficit } = proposeTargets(profile, goal, today);
    const template = {
      ...NEW_TEMPLATE,
      ...pick(profile, ['diet', 'allergies', 'dislikes', 'mealsPerDay']),
      title: clientId ? t('nutrition.plan.for', { name }) : t('nutrition.plan.mine'),
      targets,
      trainingDays: training?.weekdays ?? NEW_TEMPLATE.trainingDays,
    };
    const { meals, unmet } = tailorWeek(await load(), template, Math.random);
    const templateId = await createTemplate(client, template, meals);
    await saveDraftNotes(
      client,
      templateId,
      compact([unmet, noDeficit && { key: `nutrition.noDeficit.${noDeficit}` as const }]),
    );
    go.instead('MealPlanBuilder', { templateId, to: clientId });
  }

  return <ProfileForm action={t('nutrition.plan.draft')} onSaved={draft} />;
}

/** Confirms a person's profile, and drafts a week from it. */
export function DraftScreen({ clientId }: { clientId?: string }): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <DraftForm />
    </ForPerson>
  );
}
