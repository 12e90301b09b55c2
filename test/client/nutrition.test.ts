import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { dayDiary } from '@coached/client/nutrition/diary';
import { commit } from '@coached/dev/demo/step';
import { type Diary, DIARY_TABLES, nutritionDay } from '@coached/domain/nutrition/day';
import { allergyWarnings } from '@coached/domain/nutrition/plan';
import { listAllergies } from '@coached/domain/nutrition/routes';
import { createRow } from '@coached/domain/sync/change';
import { toDay } from '@coached/domain/time/day';
import { openDevice } from '../harness/device.ts';
import {
  assignMeals,
  dailyBreakfast,
  nutritionProfileOf,
  ownTemplate,
  plainDish,
} from '../harness/nutrition.ts';
import { coachAndClient } from '../harness/people.ts';
import { MONDAY_NOON } from '../harness/server.ts';
import { refusalOf, serverForFile } from '../harness/suite.ts';

const server = await serverForFile();
beforeEach(() => server.clock.set(MONDAY_NOON));

/** A client who has had a banana for breakfast planned since Monday 1 March. */
async function onAPlan() {
  const { coach, client } = await coachAndClient(server);
  const device = await openDevice(server, client);
  async function assign(foodKey: string, monthDay: string) {
    await assignMeals(
      coach,
      await ownTemplate(server, coach, dailyBreakfast(foodKey)),
      client,
      toDay(`2027-${monthDay}`),
    );
    await device.sync();
  }
  function day(monthDay: string) {
    const diary = Object.fromEntries(
      DIARY_TABLES.map((table) => [table, device.rows(client.scope, table)]),
    ) as Diary;
    return nutritionDay(diary, toDay(`2027-${monthDay}`));
  }
  await assign('banana', '03-01');
  return {
    coach,
    client,
    device,
    assign,
    day,
    breakfasts: (...days: string[]) => days.map((each) => day(each).meals[0]?.dish.name),
  };
}

test('the week repeats until it is replaced, and past days stay as they were', async () => {
  const { assign, breakfasts } = await onAPlan();
  assert.deepEqual(breakfasts('02-28', '03-01', '06-01'), [undefined, 'Banana', 'Banana']);
  await assign('pear', '03-20');
  assert.deepEqual(breakfasts('03-19', '03-20'), ['Banana', 'Pear']);
  server.clock.set('2027-03-10T12:00:00Z');
  await assign('apple', '03-10');
  assert.deepEqual(breakfasts('03-09', '03-10', '03-20'), ['Banana', 'Apple', 'Apple']);
  assert.equal((await refusalOf(assign('kiwi', '03-09'))).code, 'starts-in-past');
});

test("a tick made offline outlives the coach's edit of that meal", async () => {
  const { device, assign, day, breakfasts } = await onAPlan();
  await dayDiary(device, day('03-01')).toggleEaten(day('03-01').meals[0]);
  await assign('apple', '03-01');
  assert.deepEqual(
    [breakfasts('03-01', '03-02'), day('03-01').total.kcal],
    [['Banana', 'Apple'], 89],
  );
});

test('a swap changes one day, and lapses with its plan', async () => {
  const { device, assign, day, breakfasts } = await onAPlan();
  await dayDiary(device, day('03-02')).swap(day('03-02').meals[0], plainDish('kiwi'));
  assert.deepEqual(breakfasts('03-02', '03-09'), ['Kiwi', 'Banana']);
  await assign('apple', '03-02');
  assert.deepEqual(breakfasts('03-02'), ['Apple']);
});

test("a day's total is eaten meals plus logged food, unless one was imported", async () => {
  const { client, device, day } = await onAPlan();
  const diary = dayDiary(device, day('03-01'));
  await diary.toggleEaten(day('03-01').meals[0]);
  await diary.log([plainDish('apple', 200)]);
  assert.equal(day('03-01').total.kcal, 193);

  const imported = {
    id: 'app:2027-03-01',
    date: client.today(),
    source: 'app',
    kcal: 2100,
    proteinG: 90,
    carbsG: 250,
    fatG: 80,
  };
  await commit(server.services, client.scope, [createRow('nutritionEntries', imported)]);
  await device.sync();
  assert.partialDeepStrictEqual(day('03-01'), {
    total: { kcal: 2100 },
    eaten: { kcal: 89 },
    other: { kcal: 104 },
  });
});

test("a coach learns only their own clients' allergies, and nobody assigns another's plan", async () => {
  const [own, other] = [await coachAndClient(server), await coachAndClient(server)];
  for (const { client } of [own, other])
    await client.write(
      client.scope,
      createRow('nutritionProfiles', nutritionProfileOf(client, { allergies: ['egg'] })),
    );
  assert.deepEqual(await own.coach.api.call(listAllergies, {}), {
    clients: [{ id: own.client.userId, allergies: ['egg'] }],
  });
  assert.equal(
    (await refusalOf(assignMeals(own.coach, await ownTemplate(server, other.coach), own.client)))
      .status,
    403,
  );
});

test('a warning names each dish that meets an allergy, and each that cannot be checked', () => {
  const meals = ['egg', 'banana', 'pizza'].flatMap(dailyBreakfast);
  assert.deepEqual(allergyWarnings(meals, ['egg', 'soy']), [
    { dishName: 'Egg', allergens: ['egg'] },
    { dishName: 'Pizza, cheese', allergens: [] },
  ]);
  assert.deepEqual(allergyWarnings(meals, []), []);
});
