import { UNIT_SYSTEMS } from '@coached/domain/units/units';
import type { SimulatedFeature } from '../move.ts';

export const feature: SimulatedFeature = {
  athleteMoves: [
    ({ command, athlete, random }) => {
      const fields = random.chance(0.5)
        ? { displayName: `Name ${random.integer(1, 9999)}` }
        : { units: random.pick(UNIT_SYSTEMS) };
      command.edit(athlete.scope, 'profiles', athlete.userId, fields);
    },
  ],
};
