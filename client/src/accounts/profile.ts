import type { OnboardingAnswers } from '@coached/domain/accounts/forms';
import type { Profile } from '@coached/domain/accounts/profile';
import { BODY_WEIGHT, manualMeasurement } from '@coached/domain/progress/measurement';
import type { Edit } from '@coached/domain/sync/entities';
import { clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { parseQuantity } from '@coached/domain/units/quantity';
import type { Client } from '../client.ts';
import { defineDraft } from '../store/drafts.ts';

const deviceZone = defineDraft<string>('device-zone');

export function editProfile(client: Client, fields: Edit<'profiles'>): Promise<void> {
  const { userId } = client;
  return client.command((command) => command.edit(clientScope(userId), 'profiles', userId, fields));
}

export function completeOnboarding(
  client: Client,
  {
    displayName,
    units,
    goal,
    level,
    weight,
    firstWeekday,
  }: OnboardingAnswers & Pick<Profile, 'firstWeekday'>,
  today: Day,
): Promise<void> {
  const scope = clientScope(client.userId);
  return client.command((command) => {
    command.edit(scope, 'profiles', client.userId, {
      displayName,
      units,
      goal: goal ?? null,
      level: level ?? null,
      firstWeekday,
      onboarded: true,
    });
    const { value: weightKg } = parseQuantity(weight, BODY_WEIGHT, units);
    if (weightKg === undefined) return;
    command.create(scope, 'measurements', manualMeasurement(client.newId(), today, { weightKg }));
  });
}

/** Writes the account's zone only when this device's changes, so a laptop left at home does not. */
export function followDeviceZone(client: Client, timezone: string): Promise<void> {
  const { userId } = client;
  return client.command(async (command) => {
    const last = await command.readDraft(deviceZone);
    if (last === timezone) return;
    command.setDraft(deviceZone, timezone);
    if (last) command.edit(clientScope(userId), 'profiles', userId, { timezone });
  });
}
