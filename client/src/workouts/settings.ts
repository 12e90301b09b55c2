import { accountScope, clientScope } from '@coached/domain/sync/scope';
import type { Rack } from '@coached/domain/workouts/rack';
import { DEFAULT_SETTINGS, rackOf, type TrainingSettings } from '@coached/domain/workouts/settings';
import type { Client } from '../client.ts';

export function ownSettings(client: Client): TrainingSettings {
  return client.rows(accountScope(client.userId), 'trainingSettings')[0] ?? DEFAULT_SETTINGS;
}

export function ownRack(client: Client): Rack {
  const [profile] = client.rows(clientScope(client.userId), 'profiles');
  return rackOf(ownSettings(client), profile?.units ?? 'metric');
}

/** `change` is asked when its turn comes, so that quick taps build on one another. */
export function changeSettings(
  client: Client,
  change: () => Partial<TrainingSettings>,
): Promise<void> {
  const { userId: id } = client;
  return client.command((command) =>
    command.amend(accountScope(id), 'trainingSettings', { ...DEFAULT_SETTINGS, id }, change()),
  );
}
