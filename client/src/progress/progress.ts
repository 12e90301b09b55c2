import {
  type BodyValues,
  isManual,
  manualMeasurement,
  type Measurement,
} from '@coached/domain/progress/measurement';
import type { PhotoDetails } from '@coached/domain/progress/photo';
import { clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import type { Client } from '../client.ts';

/** A device's entry is never changed: a correction becomes a manual one, which wins over it. */
export function saveMeasurement(
  client: Client,
  date: Day,
  values: BodyValues,
  entry?: Measurement,
): Promise<void> {
  const scope = clientScope(client.userId);
  const fields = date === entry?.date ? values : { ...values, date };
  return client.command((command) => {
    if (Object.keys(fields).length === 0) return;
    if (entry && isManual(entry)) command.edit(scope, 'measurements', entry.id, fields);
    else command.create(scope, 'measurements', manualMeasurement(client.newId(), date, values));
  });
}

export async function addPhoto(
  client: Client,
  { uri, width, height }: { uri: string; width: number; height: number },
  details: PhotoDetails,
): Promise<void> {
  const photo = {
    ...details,
    id: client.newId(),
    width,
    height,
    storageKey: await client.uploads.add(uri, 'image'),
  };
  await client.command((command) =>
    command.create(clientScope(client.userId), 'progressPhotos', photo),
  );
}
