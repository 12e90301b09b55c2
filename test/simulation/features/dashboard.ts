import type { SimulatedFeature } from '../move.ts';

export const feature: SimulatedFeature = {
  coachMoves: [
    ({ command, coach: { account }, athlete: { userId: clientId, today }, random }) => {
      const words = String(random.integer(1, 99));
      const id = 'contested';
      command.create(account, 'clientTags', { id, clientId, tag: words });
      command.create(account, 'clientNotes', { id, clientId, date: today(), text: words });
      if (random.chance(0.3)) command.delete(account, 'dismissals', id);
      else command.create(account, 'dismissals', { id, clientId, kind: 'missed', mark: words });
    },
  ],
};
