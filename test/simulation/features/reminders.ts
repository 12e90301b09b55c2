import { settingOf } from '@coached/domain/reminders/setting';
import type { SimulatedFeature } from '../move.ts';

export const feature: SimulatedFeature = {
  athleteMoves: [
    ({ command, athlete: { account }, random }) => {
      if (random.chance(0.4)) command.create(account, 'reminderSettings', settingOf([], 'workout'));
      else
        command.edit(account, 'reminderSettings', 'workout', {
          leadMinutes: random.integer(0, 120),
        });
    },
  ],
};
