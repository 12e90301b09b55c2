import { habitFromTemplate } from '@coached/domain/habits/template';
import { accountScope } from '@coached/domain/sync/scope';
import { sortBy } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { AssignmentIcon } from '../../coaching/assigning/assign-buttons.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Empty } from '../../ui/empty.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { List } from '../../ui/list.tsx';
import { useHabitFacts } from '../use-habit-facts.ts';

/** The coach's habits. A row opens its builder, or with `onPick`, is chosen. */
export function HabitTemplateList({
  onPick,
}: {
  onPick?: (templateId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const habitFacts = useHabitFacts();
  const { today } = usePerson();
  const account = accountScope(client.userId);
  const edit = (templateId: string): void => go.to('HabitBuilder', { templateId });

  return (
    <List
      items={sortBy(useRows(account, 'habitTemplates'), ['title'])}
      renderItem={(template) => (
        <ListRow
          leading={<AssignmentIcon kind="habit" />}
          title={template.title}
          detail={habitFacts(habitFromTemplate(template, today))}
          onPress={() => (onPick ?? edit)(template.id)}
        />
      )}
      empty={
        <Empty icon={ListChecks} title={t('habits.none')} text={t('habits.templates.noneHint')} />
      }
    />
  );
}
