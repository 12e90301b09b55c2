import { type ReminderKind, settingOf } from '@coached/domain/reminders/setting';
import type { Edit } from '@coached/domain/sync/entities';
import { accountScope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';

export function changeReminder(
  client: Client,
  kind: ReminderKind,
  fields: Edit<'reminderSettings'>,
): Promise<void> {
  const scope = accountScope(client.userId);
  return client.command((command) => {
    const stored = client.rows(scope, 'reminderSettings');
    const setting = settingOf(stored, kind);
    if (stored.includes(setting)) command.edit(scope, 'reminderSettings', kind, fields);
    else command.create(scope, 'reminderSettings', { ...setting, ...fields });
  });
}
