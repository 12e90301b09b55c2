import type { Page } from '@playwright/test';
import { button, choose, field } from '../../harness/steps.ts';

export async function describeBody(page: Page) {
  await field(page, 'Height (cm)').fill('180');
  await field(page, 'Weight (kg)').fill('80');
  await field(page, 'Year of birth').fill('1990');
  await choose(page, 'Male');
  await choose(page, 'Active 3–5 days a week');
}

export async function pickFood(page: Page, query: string, name: RegExp) {
  await field(page, 'Search foods').fill(query);
  await button(page, name).last().click();
}
