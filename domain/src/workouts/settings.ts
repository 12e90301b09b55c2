import { choice, flag, type Infer, list, record, uuid } from '../contract/fields.ts';
import { EQUIPMENT } from '../exercises/exercise.ts';
import { defineEntity } from '../sync/entity.ts';
import type { UnitSystem } from '../units/units.ts';
import { type Rack, rack, USUAL_RACKS } from './rack.ts';

const schema = record({
  /** The user's id. */
  id: uuid,
  rack: rack.nullable(),
  missingEquipment: list(choice(EQUIPMENT), EQUIPMENT.length),
  /** Shows the RPE column even where none is prescribed. */
  logsRpe: flag,
  speaks: flag,
});

export type TrainingSettings = Omit<Infer<typeof schema>, 'id'>;

export const trainingSettings = defineEntity({
  schema,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    create: 'append',
    edit: ['rack', 'missingEquipment', 'logsRpe', 'speaks'],
  },
});

export const DEFAULT_SETTINGS: TrainingSettings = {
  rack: null,
  missingEquipment: [],
  logsRpe: false,
  speaks: true,
};

/** The lifter's own rack, unless it is marked in units that they have since left. */
export function rackOf(settings: TrainingSettings, units: UnitSystem): Rack {
  return settings.rack?.units === units ? settings.rack : USUAL_RACKS[units];
}
