import type { ObjectSchema } from 'yup';
import { type Infer, integer, record, requiredText } from '../contract/fields.ts';
import { faultIn } from '../contract/validate.ts';
import { message } from '../strings/message.ts';
import type { Day } from '../time/day.ts';
import { quantitySchema } from '../units/quantity.ts';
import { macrosOf } from './dish.ts';
import { AMOUNT, contains, type Food, foodName, per100Grams, portionGrams } from './food.ts';
import { macros, type Macros, macrosFrom } from './macros.ts';
import { nutritionProfile, type NutritionProfile } from './profile.ts';

export const numbersForm = record({ name: foodName.trim(), typed: macros });

function densityOf(portion: { grams: number; macros: Macros }): Macros {
  return macrosFrom((field) => (portion.macros[field] * 100) / portion.grams);
}

/** A food as its packet describes it: by the portion. */
export const labelForm = record({
  name: foodName.trim(),
  label: requiredText(60).trim(),
  grams: quantitySchema(AMOUNT).test(
    'density',
    message('nutrition.ownFood.tooDense'),
    (_, { parent }) =>
      faultIn(macros, parent.macros) !== undefined ||
      !faultIn(record(per100Grams), densityOf(parent)),
  ),
  macros,
  contains,
});

type Label = Infer<typeof labelForm>;

export function foodOfLabel(id: string, { name, label, grams, ...rest }: Label): Food {
  return {
    id,
    name,
    ...densityOf({ grams, ...rest }),
    portion: { label, grams },
    aisle: 'other',
    contains: rest.contains,
  };
}

export function labelOfFood(food: Food): Label {
  const grams = portionGrams(food);
  return {
    name: food.name,
    label: food.portion?.label ?? '',
    grams,
    macros: macrosOf({ ingredients: [{ food, grams }] }),
    contains: food.contains,
  };
}

const AGES = { min: 10, max: 110 };

export function profileForm(today: Day): ObjectSchema<NutritionProfile> {
  const year = Number(today.slice(0, 4));
  const [min, max] = [year - AGES.max, year - AGES.min];
  const wrong = message('nutrition.profile.birthYearForm', { min, max });
  return nutritionProfile.shape({
    birthYear: integer(min, max).min(min, wrong).max(max, wrong).typeError(wrong),
  });
}
