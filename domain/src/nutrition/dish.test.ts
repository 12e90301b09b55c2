import assert from 'node:assert/strict';
import { test } from 'node:test';
import { faultIn } from '../contract/validate.ts';
import { dish, dishOfFoods } from './dish.ts';
import { foodOfLabel } from './forms.ts';

test('a dish is named after its foods without cutting an emoji in half', () => {
  const macros = { kcal: 100, proteinG: 5, carbsG: 20, fatG: 0 };
  const parts = [`${'a'.repeat(59)}🍓`, 'Oats, rolled'].map((name, index) => ({
    food: foodOfLabel(`f${index}`, { name, label: 'Bowl', grams: 100, macros, contains: null }),
    grams: 100,
  }));
  const named = dishOfFoods(parts);
  assert.equal(faultIn(dish, named), undefined);
  assert.equal(named.name, `${'a'.repeat(59)}…, Oats`);
});
