import { choice, flag, type Infer, integer, record, uuid } from '../contract/fields.ts';
import { BODY_WEIGHT } from '../progress/measurement.ts';
import { defineEntity } from '../sync/entity.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';
import { needsFields } from './needs.ts';

export const SEXES = ['female', 'male', 'unstated'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high', 'extreme'] as const;
export const HEIGHT: Quantity = { dimension: 'length', min: 100, max: 250 };

export const nutritionProfile = record({
  /** The user's id. */
  id: uuid,
  heightCm: quantitySchema(HEIGHT),
  /** Stands in until there is a weigh-in. */
  weightKg: quantitySchema(BODY_WEIGHT),
  birthYear: integer(1900, 2099),
  sex: choice(SEXES),
  activity: choice(ACTIVITY_LEVELS),
  pregnant: flag,
  ...needsFields,
});

export type NutritionProfile = Infer<typeof nutritionProfile>;

export const nutritionProfiles = defineEntity({
  schema: nutritionProfile,
  scopes: ['client'],
  writes: {
    by: ['owner', 'coach'],
    create: 'lastWriteWins',
    edit: [
      'heightCm',
      'weightKg',
      'birthYear',
      'sex',
      'activity',
      'pregnant',
      'diet',
      'allergies',
      'dislikes',
      'mealsPerDay',
    ],
  },
});
