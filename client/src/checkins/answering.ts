import type { Filling, Submission } from '@coached/domain/checkins/answer';
import type { Round } from '@coached/domain/checkins/check-in';
import { manualMeasurement } from '@coached/domain/progress/measurement';
import { clientScope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';
import { defineDraft, type Draft } from '../store/drafts.ts';

/** By check-in and not by round, so that what is half written is still there when the week turns. */
export function fillingDraft(checkInId: string): Draft<Filling> {
  return defineDraft(`check-in ${checkInId}`);
}

/** Works offline. The measurements go into Progress in the same step. */
export function sendCheckIn(
  client: Client,
  { id, checkIn }: Round,
  { date, entries, values, photoIds }: Submission,
): Promise<void> {
  const scope = clientScope(client.userId);
  const measurementId = Object.keys(values).length > 0 ? client.newId() : null;
  return client.command((command) => {
    if (measurementId)
      command.create(scope, 'measurements', manualMeasurement(measurementId, date, values));
    command.create(scope, 'checkInAnswers', {
      id,
      checkInId: checkIn.id,
      title: checkIn.title,
      date,
      entries,
      measurementId,
      photoIds,
    });
    command.setDraft(fillingDraft(checkIn.id), undefined);
  });
}
