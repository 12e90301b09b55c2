import { manualMeasurement } from '@coached/domain/progress/measurement';
import { addDays } from '@coached/domain/time/day';
import { samplePhoto } from '../../harness/progress.ts';
import type { SimulatedFeature } from '../move.ts';

export const feature: SimulatedFeature = {
  athleteMoves: [
    // Few ids, so that creates, edits and deletes from different devices meet.
    ({ command, athlete, random }) => {
      const date = addDays(athlete.today(), -random.integer(0, 60));
      command.create(
        athlete.scope,
        'measurements',
        manualMeasurement(`m${random.integer(1, 4)}`, date, { weightKg: random.integer(50, 120) }),
      );
    },
    ({ command, athlete, random }) => {
      const fields = random.chance(0.5)
        ? { waistCm: random.integer(60, 120) }
        : { weightKg: random.integer(50, 120) };
      command.edit(athlete.scope, 'measurements', `m${random.integer(1, 4)}`, fields);
    },
    ({ command, athlete, random }) =>
      command.delete(athlete.scope, 'measurements', `m${random.integer(1, 6)}`),
    ({ command, athlete, random }) => {
      const id = `p${random.integer(1, 3)}`;
      if (random.chance(0.5))
        command.create(athlete.scope, 'progressPhotos', samplePhoto(athlete, { id }));
      else if (random.chance(0.6))
        command.edit(athlete.scope, 'progressPhotos', id, { pose: 'side' });
      else command.delete(athlete.scope, 'progressPhotos', id);
    },
  ],
};
