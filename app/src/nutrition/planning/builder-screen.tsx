import { createTemplate, templateEditor } from '@coached/client/nutrition/templates';
import { mealsOn, targetsOn } from '@coached/domain/nutrition/plan';
import { tailorWeek } from '@coached/domain/nutrition/tailor';
import { excerpt } from '@coached/domain/strings/excerpt';
import { WEEKDAYS } from '@coached/domain/time/day';
import { chunk, compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useRole } from '../../navigation/use-role.ts';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Menu, type MenuItem } from '../../ui/menu.tsx';
import { Caption } from '../../ui/text.tsx';
import { useIsWide } from '../../ui/theme.ts';
import { useAttempt, useUndoable } from '../../ui/use-attempt.ts';
import { useRecipes } from '../recipes/use-recipes.tsx';
import { BuilderDay } from './builder-day.tsx';
import { DraftNotes, saveDraftNotes } from './draft-notes.tsx';
import { SettingsDialog } from './settings-dialog.tsx';
import { type OpenTemplate, WithTemplate } from './with-template.tsx';

function Builder({ template, meals, to }: OpenTemplate & { to: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const { load } = useRecipes();
  const { id: templateId, title } = template;
  const editor = templateEditor(client, templateId);
  const [isSetting, setSetting] = useState(false);
  const columns = useIsWide() ? 3 : 1;

  async function draft(): Promise<void> {
    const week = tailorWeek(await load(), template, Math.random);
    await saveDraftNotes(client, templateId, compact([week.unmet]));
    if (week.meals.length === 0) return;
    undoable(
      editor.changeMeals(() => week.meals),
      t('nutrition.plan.drafted'),
      () => editor.changeMeals(() => meals),
    );
  }

  async function duplicate(): Promise<void> {
    const copy = { ...template, title: excerpt(t('nutrition.plan.copyOf', { title }), 100) };
    go.to('MealPlanBuilder', { templateId: await createTemplate(client, copy, meals) });
  }

  const more: MenuItem[] = [
    { label: t('nutrition.plan.duplicate'), icon: Copy, onPress: () => attempt(duplicate()) },
    {
      label: t('nutrition.plan.delete'),
      icon: Trash,
      destructive: true,
      dialog: (close) => (
        <Confirm
          title={t('nutrition.plan.deleteTitle', { title })}
          text={t('nutrition.plan.deleteText')}
          confirm={t('app.delete')}
          destructive
          onConfirm={() => editor.delete().then(go.back)}
          onClose={close}
        />
      ),
    },
  ];

  return (
    <DetailScreen
      title={title}
      subtitle={t('nutrition.savesItself')}
      width="full"
      actions={
        <>
          <Menu
            label={t('nutrition.diary.actionsFor', { name: title })}
            title={title}
            items={more}
          />
          <Button
            label={t(useRole() === 'coach' ? 'programs.assign.action' : 'programs.start')}
            kind="primary"
            onPress={() => go.to('AssignMealPlan', { templateId, to })}
          />
        </>
      }
    >
      <Row wrap>
        <Button
          label={t('nutrition.plan.settings')}
          icon={SlidersHorizontal}
          grow={columns === 1}
          onPress={() => setSetting(true)}
        />
        <Button
          label={t('nutrition.plan.draft')}
          icon={Sparkles}
          grow={columns === 1}
          onPress={() => attempt(draft())}
        />
      </Row>
      <DraftNotes templateId={templateId} />
      <Caption>{t(`nutrition.plan.${meals.length === 0 ? 'targetsOnly' : 'editsHint'}`)}</Caption>
      {chunk(WEEKDAYS, columns).map((weekdays) => (
        <Row key={weekdays[0]} gap={12} style={{ alignItems: 'stretch' }}>
          {Array.from({ length: columns }, (_, column) => weekdays[column]).map(
            (weekday, column) => (
              <Stack key={column} grow>
                {weekday && (
                  <BuilderDay
                    weekday={weekday}
                    meals={mealsOn(meals, weekday)}
                    targets={targetsOn(template, weekday)}
                    needs={template}
                    editor={editor}
                  />
                )}
              </Stack>
            ),
          )}
        </Row>
      ))}
      {isSetting && (
        <SettingsDialog template={template} editor={editor} onClose={() => setSetting(false)} />
      )}
    </DetailScreen>
  );
}

/** `to` is the client whom the plan is being made for. */
export function BuilderScreen({ templateId, to }: { templateId: string; to?: string }): ReactNode {
  return (
    <WithTemplate templateId={templateId}>{(open) => <Builder {...open} to={to} />}</WithTemplate>
  );
}
