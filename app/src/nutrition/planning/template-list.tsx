import { createTemplate } from '@coached/client/nutrition/templates';
import { NEW_TEMPLATE } from '@coached/domain/nutrition/plan';
import { accountScope } from '@coached/domain/sync/scope';
import { orderBy } from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useRole } from '../../navigation/use-role.ts';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { NewButton } from '../../ui/new-button.tsx';
import { useFoodWords } from '../use-food-words.ts';

export function TemplateList({ onPick }: { onPick?: (templateId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const words = useFoodWords();
  const templates = useRows(accountScope(client.userId), 'mealTemplates');

  async function create(title: string): Promise<void> {
    go.to('MealPlanBuilder', {
      templateId: await createTemplate(client, { ...NEW_TEMPLATE, title }),
    });
  }

  return (
    <List
      header={
        <Row wrap>
          {useRole() === 'client' && (
            <Button
              label={t('nutrition.diary.planMyWeek')}
              kind="primary"
              icon={Sparkles}
              grow
              onPress={() => go.to('DraftMealPlan')}
            />
          )}
          <NewButton label={t('nutrition.plan.new')} onCreate={create} />
        </Row>
      }
      items={orderBy(templates, ['id'], ['desc'])}
      empty={
        <Empty
          icon={Utensils}
          title={t('nutrition.plan.none')}
          text={t('nutrition.plan.noneHint')}
        />
      }
      renderItem={({ id: templateId, title, diet, targets }) => (
        <ListRow
          leading={<IconTile glyph={Utensils} tone="accent" />}
          title={title}
          detail={facts(t(`nutrition.diets.${diet}`), words.kcal(targets))}
          onPress={() => (onPick ? onPick(templateId) : go.to('MealPlanBuilder', { templateId }))}
        />
      )}
    />
  );
}
