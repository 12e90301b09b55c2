import { habitTitle } from '@coached/domain/habits/habit';
import { accountScope } from '@coached/domain/sync/scope';
import { WEEKDAYS } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { NewButton } from '../../ui/new-button.tsx';

export function NewHabit(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  async function create(title: string): Promise<void> {
    const habit = {
      id: client.newId(),
      title,
      weekdays: [...WEEKDAYS],
      reminderTime: null,
      goal: null,
    };
    await client.command((command) =>
      command.create(accountScope(client.userId), 'habitTemplates', habit),
    );
    go.to('HabitBuilder', { templateId: habit.id });
  }
  return <NewButton label={t('habits.new')} isMain schema={habitTitle} onCreate={create} />;
}
