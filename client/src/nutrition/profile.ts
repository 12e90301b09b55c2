import type { NutritionProfile } from '@coached/domain/nutrition/profile';
import { changedFields } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';

/** Sends only what changed, so that a coach's edit never undoes an allergy that the client just added. */
export function saveNutritionProfile(
  client: Client,
  profile: NutritionProfile,
  before: NutritionProfile | undefined,
): Promise<void> {
  const scope = clientScope(profile.id);
  return client.command((command) => {
    if (before)
      command.edit(scope, 'nutritionProfiles', profile.id, changedFields(before, profile));
    else command.create(scope, 'nutritionProfiles', profile);
  });
}
