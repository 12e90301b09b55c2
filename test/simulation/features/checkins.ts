import { sampleCheckIn } from '../../harness/templates.ts';
import type { SimulatedFeature } from '../move.ts';

const { form, question, answer } = sampleCheckIn('0190a000-0000-7000-8000-000000000003');

export const feature: SimulatedFeature = {
  athleteMoves: [
    ({ command, athlete, random }) =>
      command.create(athlete.scope, 'checkInAnswers', {
        ...answer,
        title: String(random.integer(1, 99)),
      }),
  ],
  coachMoves: [
    ({ command, coach: { account }, athlete, random }) => {
      command.create(account, 'checkInForms', form);
      command.create(account, 'checkInQuestions', question);
      command.edit(account, 'checkInForms', form.id, { everyWeeks: random.integer(0, 4) });
      command.delete(athlete.scope, 'checkIns', form.id);
    },
  ],
};
