import type { SimulatedFeature } from '../move.ts';

export const feature: SimulatedFeature = {
  coachMoves: [
    ({ command, coach: { account }, athlete: { userId: id, today }, random }) => {
      const words = String(random.integer(1, 99));
      command.create(account, 'clientTags', { id, tags: [words] });
      command.create(account, 'clientNotes', { id, clientId: id, date: today(), text: words });
      if (random.chance(0.3)) command.delete(account, 'dismissals', id);
      else command.create(account, 'dismissals', { id, mark: words });
    },
  ],
};
