import { sumBy } from 'es-toolkit';
import { type Infer, record } from '../contract/fields.ts';
import { type Quantity, quantitySchema } from '../units/quantity.ts';

export const NUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;
export const MACRO_FIELDS = ['kcal', ...NUTRIENTS] as const;
export type MacroField = (typeof MACRO_FIELDS)[number];

const NUTRIENT: Quantity = { dimension: 'grams', min: 0, max: 5000 };

export const MACRO_QUANTITIES: Record<MacroField, Quantity> = {
  kcal: { dimension: 'energy', min: 0, max: 20_000 },
  proteinG: NUTRIENT,
  carbsG: NUTRIENT,
  fatG: NUTRIENT,
};

export const macroFields = {
  kcal: quantitySchema(MACRO_QUANTITIES.kcal),
  proteinG: quantitySchema(NUTRIENT),
  carbsG: quantitySchema(NUTRIENT),
  fatG: quantitySchema(NUTRIENT),
};

export const macros = record(macroFields);
export type Macros = Infer<typeof macros>;

export const KILOJOULES_PER_KCAL = 4.184;
export const KCAL_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };

export function macrosFrom(valueOf: (field: MacroField) => number): Macros {
  return {
    kcal: valueOf('kcal'),
    proteinG: valueOf('proteinG'),
    carbsG: valueOf('carbsG'),
    fatG: valueOf('fatG'),
  };
}

export function sumMacros(parts: readonly Macros[]): Macros {
  return macrosFrom((field) => sumBy(parts, (part) => part[field]));
}

/** The energy that the protein, carbohydrate and fat come to. */
export function kcalOfNutrients(of: Macros): number {
  return sumBy(NUTRIENTS, (field) => of[field] * KCAL_PER_GRAM[field]);
}
