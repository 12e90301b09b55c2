import { readFileSync } from 'node:fs';
import type { Food } from '@coached/domain/nutrition/food';
import Papa from 'papaparse';

type Column =
  | 'id'
  | 'name'
  | 'kcal'
  | 'protein_g'
  | 'carbs_g'
  | 'fat_g'
  | 'portion1'
  | 'portion1_g';

const table = readFileSync(new URL('../../../data/usda-foods.csv', import.meta.url), 'utf8');
const { data } = Papa.parse<Record<Column, string>>(table, { header: true, skipEmptyLines: true });

/** By id. The table does not say what a food contains. */
export const usdaFoods = new Map(
  data.map((row): [string, Food] => [
    row.id,
    {
      id: row.id,
      name: row.name,
      kcal: Number(row.kcal),
      proteinG: Number(row.protein_g),
      carbsG: Number(row.carbs_g),
      fatG: Number(row.fat_g),
      portion:
        Number(row.portion1_g) > 0 ? { label: row.portion1, grams: Number(row.portion1_g) } : null,
      aisle: null,
      contains: null,
    },
  ]),
);
