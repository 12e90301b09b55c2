import { accountRows, diaryRows, nutritionProfileOf } from '../../harness/nutrition.ts';
import type { SimulatedFeature, Turn } from '../move.ts';

function describeNeeds({ command, athlete, random }: Turn) {
  if (random.chance(0.3))
    command.create(athlete.scope, 'nutritionProfiles', nutritionProfileOf(athlete));
  else
    command.edit(athlete.scope, 'nutritionProfiles', athlete.userId, {
      mealsPerDay: random.integer(2, 6),
    });
}

function keepDiary({ command, athlete, random }: Turn) {
  for (const [entity, row] of Object.entries(
    diaryRows(`r${random.integer(1, 2)}`, random.integer(1, 900)),
  )) {
    if (random.chance(0.3)) command.delete(athlete.scope, entity, row.id);
    else command.create(athlete.scope, entity, row);
  }
}

function plan({ command, device, athlete, random }: Turn) {
  const known = random.pick(device.rows(athlete.account, 'mealTemplates'));
  if (known && random.chance(0.3))
    return command.delete(athlete.account, 'mealTemplates', known.id);
  for (const [entity, row] of Object.entries(
    accountRows(device.newId(), random.integer(1, 900), known?.id),
  )) {
    command.create(athlete.account, entity, row);
  }
}

export const feature: SimulatedFeature = {
  coachMoves: [describeNeeds],
  athleteMoves: [describeNeeds, keepDiary, plan],
};
