import { createRow } from '@coached/domain/sync/change';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { DESKTOP } from '../../harness/chromium.ts';
import { nutritionProfileOf } from '../../harness/nutrition.ts';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  goToTab,
  group,
  text,
} from '../../harness/steps.ts';
import { describeBody, pickFood } from './steps.ts';

test('a coach drafts and assigns a plan, and sees a meal that was ticked offline', async ({
  open,
  server,
}) => {
  const people = await coachAndClient(server);
  const mealsPage = `/clients/${people.client.userId}/meals`;
  const coach = await open(people.coach, mealsPage, { viewport: DESKTOP });
  await button(coach, 'Draft a meal plan').click();
  await describeBody(coach);
  await choose(coach, 'Vegan');
  await button(coach, 'Draft the week').click();
  await expect(group(coach, 'Sunday')).toContainText('Dinner');
  await button(coach, 'Assign').click();
  await button(coach, 'Assign to 1 client').click();
  await expect(text(coach, 'Assigned to 1 client')).toBeVisible();
  await coach.goto(mealsPage);
  await expect(button(coach, /^Today, Planned: [\d,]+, Eaten: —/)).toBeVisible();

  const client = await open(people.client, '/', INSTALLED);
  await expect(field(client, 'Breakfast eaten')).toBeVisible();
  await goOffline(client);
  await client.reload();
  await field(client, 'Breakfast eaten').click();
  await group(client, 'Dinner').getByRole('button').click();
  await expect(client.getByRole('dialog')).toContainText(/Vegan.*Ingredients.*Method/);
  await button(client, 'Close').click();
  await goToTab(client, 'Meals', 'Shopping');
  await choose(client, 'Next week');
  await client.getByRole('checkbox').first().click();
  await expect(client.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await goOnline(client);
  await button(coach, /^Today, Planned: [\d,]+, Eaten: \d/).click();
  await expect(field(coach, 'Breakfast eaten')).toBeChecked();
});

test('a client with no coach plans their week, swaps a meal and logs other food', async ({
  open,
  server,
}) => {
  const page = await open(await newPerson(server, 'client'), '/meals', INSTALLED);
  await button(page, 'Plan my week').click();
  await describeBody(page);
  await button(page, 'Draft the week').click();
  await button(page, 'Start').click();
  await button(page, 'Start this plan').click();

  await group(page, 'Lunch').getByRole('button').click();
  await button(page, 'Swap').click();
  await button(page.getByRole('dialog'), /kcal/).first().click();
  await expect(group(page, 'Lunch')).toContainText('Swapped');

  await button(page, 'Log food').click();
  await pickFood(page, 'bananna', /^Banana 1 medium/);
  await button(page, 'More Banana').click();
  await button(page, 'Add').click();
  await expect(group(page, 'Totals')).toContainText(/^210 of/);

  await goOffline(page);
  await button(page, 'Log food').click();
  await pickFood(page, 'bana', /^Banana 1 medium/);
  await field(page, 'Grams').fill('lots');
  await expect(page.getByRole('alert')).toHaveText('Enter a number.');
  await field(page, 'Grams').fill('100,0');
  await field(page, 'Search foods').fill('Flapjack');
  await button(page, 'Add your own food').click();
  for (const [name, value] of Object.entries({
    'Its weight (g)': '50',
    kcal: '201',
    'Protein (g)': '3',
    'Carbs (g)': '27',
    'Fat (g)': '9',
  })) {
    await field(page, name).fill(value);
  }
  await button(page, 'Save').click();
  await expect(group(page, 'Flapjack')).toBeVisible();
  await button(page, 'Add').click();
  await expect(group(page, 'Totals')).toContainText(/^500 of/);

  await button(page, 'More for Banana, Flapjack').click();
  await button(page, 'Save as a meal').click();
  await button(page, 'Log food').click();
  await page.getByRole('tab', { name: 'Recent' }).click();
  await expect(text(page, 'Saved meals')).toBeVisible();
  await button(page, /^Banana, Flapjack/)
    .first()
    .click();
  await expect(group(page, 'Totals')).toContainText(/^790 of/);
});

test("a coach builds a plan from their own recipe, is warned of a client's allergy, and hides the numbers", async ({
  open,
  server,
}) => {
  const { coach, client } = await coachAndClient(server);
  await client.write(
    client.scope,
    createRow('nutritionProfiles', nutritionProfileOf(client, { allergies: ['egg'] })),
  );
  const page = await open(coach, '/nutrition/recipes', { viewport: DESKTOP });
  await button(page, 'New recipe').click();
  await field(page, 'Name').fill('House special');
  await button(page, 'Create').click();
  await pickFood(page, 'eggs', /^Egg 1 large/);
  await field(page, 'Grams').fill('200');
  await expect(text(page, /^143\skcal/)).toBeVisible();
  await field(page, 'Method, one step to a line').fill('Stir. '.repeat(200));
  await expect(field(page, 'Method, one step to a line')).toHaveAttribute('aria-invalid', 'true');

  await goToTab(page, 'Meal plans', 'Plans');
  await button(page, 'New meal plan').click();
  await field(page, 'Name').fill('Simple');
  await button(page, 'Create').click();
  await button(group(page, 'Monday'), 'Add a meal').click();
  await choose(page, 'Lunch');
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await button(page, /^House special/).click();
  await button(page, 'Copy Monday').click();
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await page.getByRole('checkbox', { name: day }).click();
  await button(page, 'Copy').click();
  await button(page, 'Targets and diet').click();
  await field(page, 'kcal').fill('1800');
  await choose(page, 'Hidden');
  await button(page, 'Save').click();
  await expect(group(page, 'Sunday')).toContainText('143 of 1,800 kcal');

  await button(page, 'Assign').click();
  await page.getByRole('checkbox', { name: /Robin Client/ }).click();
  await button(page, 'Assign to 1 client').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Robin Client is allergic to egg: House special.',
  );
  await button(page, 'Go ahead').click();

  const clientPage = await open(client, '/meals');
  await expect(group(clientPage, 'Lunch')).toContainText('Contains egg');
  await expect(clientPage.getByRole('main')).not.toContainText('kcal');
});
