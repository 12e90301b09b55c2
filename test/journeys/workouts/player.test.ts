import { commit } from '@coached/dev/demo/step';
import { editRow } from '@coached/domain/sync/change';
import { addDays } from '@coached/domain/time/day';
import { readRows } from '@coached/server/sync/read';
import type { Page } from '@playwright/test';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import {
  button,
  choose,
  field,
  goOnline,
  group,
  heading,
  text,
  untilInstalled,
  untilSynced,
} from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import {
  chooseFromMenu,
  clientWith,
  finishEarly,
  followAlongClient,
  logSet,
  setRow,
  supersetClient,
  withoutVideos,
  withVideos,
} from './steps.ts';

/** From here on, the page's time moves only when the test moves it. */
async function stopClock(page: Page) {
  await untilSynced(page);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
}

test('two taps log the first set, and a killed app reopens there with its video, offline', async ({
  open,
  server,
}) => {
  const client = await clientWith({})({ server });
  const first = await open(client, '/', { ...INSTALLED, locale: 'de-DE' });
  await withVideos(first);
  await first.evaluate(() => addEventListener('pointerdown', () => performance.mark('tap'), true));
  await button(first, 'Start workout').click();
  await logSet(first, 1);
  expect(await first.evaluate(() => performance.getEntriesByName('tap').length)).toBe(2);
  await field(setRow(first, 3), 'Reps').fill('10,000');
  await logSet(first, 2, { 'Weight (kg)': '62.5' });

  await first.close();
  // A workout that has begun is not changed by an edit of its day.
  const planned = await readRows(server.services.db, client.scope, 'scheduledWorkouts');
  await commit(
    server.services,
    client.scope,
    planned.map(({ id, items }) =>
      editRow('scheduledWorkouts', id, {
        items: [{ ...items[0], exerciseId: 'leg-press', sets: 1 }],
      }),
    ),
  );
  const page = await first.context().newPage();
  await page.goto('/');
  await expect(setRow(page, 2).getByRole('checkbox')).toBeChecked();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(field(setRow(page, 1), 'Weight (kg)')).toHaveValue('100');
  await expect(field(setRow(page, 3), 'Weight (kg)')).toHaveValue('62,5');
  await expect(setRow(page, 3).getByRole('alert')).toContainText('no thousands separator');
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);

  await chooseFromMenu(page, 'Back squat', 'History and training max');
  await button(page, 'Return').click();
  await button(page, 'Minimise workout').click();
  await goOnline(page);
  await expect(text(page, 'Leg press')).toBeVisible();
  await button(page, 'Continue workout').click();
  await expect(field(setRow(page, 3), 'Weight (kg)')).toHaveValue('62,5');
});

test('with no video the cues stay, a wild weight is asked about, a best shows at once, and a sled is in metres', async ({
  open,
  server,
}) => {
  const client = await clientWith({})({ server });
  const sled = { name: 'Sled drag', measure: 'distance', load: 'weighted' } as const;
  const input = { ...sled, id: 'own-sled', equipment: 'machine', muscleGroups: [] };
  await client.write(client.scope, { kind: 'action', action: 'saveOwnExercise', input });
  const sets = [{ id: 'a:1', weightKg: 60, distanceMeters: 40 }];
  const exercises = [{ ...sled, id: 'a', exerciseId: input.id, sets }];
  await saveLog(client, squatLog(addDays(client.today(), -3), [], { exercises }));
  const page = await open(client, '/', INSTALLED);
  await withoutVideos(page);
  await button(page, 'Start workout').click();
  await expect(text(page, 'Video unavailable offline')).toBeVisible();
  const [squat] = await readRows(server.services.db, 'library', 'exercises', {
    field: 'id',
    anyOf: ['back-squat'],
  });
  await expect(group(page, 'Back squat')).toContainText(squat.cues[0]);
  await expect(setRow(page, 1)).toContainText('100 × 5');

  await field(setRow(page, 1), 'Weight (kg)').fill('160');
  await setRow(page, 1).getByRole('checkbox').click();
  await expect(setRow(page, 1)).toContainText('160 kg is far beyond your 100 kg');
  await expect(setRow(page, 1).getByRole('checkbox')).not.toBeChecked();
  await button(page, "It's right").click();
  await expect(setRow(page, 1).getByRole('img', { name: 'New best' })).toBeVisible();
  await logSet(page, 2);
  await button(page, 'Add an exercise').click();
  await button(page, /^Sled drag/).click();
  await expect(setRow(page, 1)).toContainText('60 × 40');
  await finishEarly(page);
  await expect(text(page, 'First personal best')).toBeVisible();
});

test('a video that fails before a busy page has finished drawing is not left blank', async ({
  open,
  server,
}) => {
  const page = await open(await clientWith({})({ server }), '/', INSTALLED);
  await withoutVideos(page);
  // React runs its effects in a task that it posts as a message.
  await page.evaluate(() => {
    MessagePort.prototype.postMessage = new Proxy(
      Reflect.get(MessagePort.prototype, 'postMessage'),
      {
        apply: (...call) => setTimeout(() => Reflect.apply(...call), 200),
      },
    );
  });
  await button(page, 'Start workout').click();
  await expect(text(page, 'Video unavailable offline')).toBeVisible();
});

test("a superset takes turns, loads follow the rule and the coach's max, and the coach reads how it went", async ({
  open,
  server,
}) => {
  const client = await supersetClient({ server });
  const desk = await open(
    client.coach,
    `/exercises/bench-press?section=history&clientId=${client.userId}`,
  );
  await field(desk, 'Training max (kg)').fill('82');
  await expect
    .poll(() => readRows(server.services.db, client.scope, 'trainingMaxes'))
    .toHaveLength(1);

  const page = await open(client);
  await button(page, 'Start workout').click();
  await expect(text(page, 'Up 2.5 kg: you made every rep last time.')).toBeVisible();
  await button(page, 'What Tempo means').click();
  await expect(page.getByRole('dialog')).toContainText('X means fast');
  await button(page, 'Close').click();
  await expect(field(group(page, 'Warm-up 1'), 'Weight (kg)')).toHaveValue('62.5');
  await group(page, 'Warm-up 1').getByRole('checkbox').click();
  await expect(button(page, 'Each side: 20 + 20 + 1.25')).toBeVisible();
  await button(setRow(page, 1), /^RPE/).click();
  await choose(page, '8.5');

  for (const round of [1, 2]) {
    await expect(heading(page, 'Back squat')).toBeVisible();
    await expect(setRow(page, round)).toBeInViewport({ ratio: 1 });
    await logSet(page, round);
    await expect(heading(page, 'Push-up')).toBeVisible();
    await expect(page.getByRole('timer')).toBeHidden();
    await logSet(page, round);
    await expect(page.getByRole('timer')).toBeVisible();
  }
  await expect(text(page, 'From your training max of 82 kg.')).toBeVisible();
  await expect(field(setRow(page, 1), 'Weight (kg)')).toHaveValue('62.5');
  await finishEarly(page);
  await field(page, 'Note for your coach').fill('Knee sore');
  await choose(page, 'Very hard');

  await desk.goto(`${page.url().replace('/summary', '')}?clientId=${client.userId}`);
  await expect(text(desk, 'Knee sore')).toBeVisible();
  await expect(text(desk, 'Very hard')).toBeVisible();
  await expect(group(desk, 'Back squat')).toContainText(/Superset A1.*RPE\s8\.5.*102\.5\skg × 3/);
});

test('a rest outlasts a locked screen with one alert, and a skipped rest has none', async ({
  open,
  server,
}) => {
  const page = await open(await clientWith({})({ server }), '/', INSTALLED);
  await untilInstalled(page);
  const alerts: string[] = [];
  await page.exposeFunction('alerted', (title: string) => alerts.push(title));
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    // A private window has no push service, and logs an error when asked for one.
    PushManager.prototype.subscribe = () => new Promise(() => {});
    ServiceWorkerRegistration.prototype.showNotification = (title) => window.alerted(title);
  });
  await stopClock(page);
  await button(page, 'Start workout').click();
  await logSet(page, 1);
  await button(page, 'Skip').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await group(page, 'Set 1').getByRole('checkbox', { checked: true }).press('Space');
  await group(page, 'Set 1').getByRole('checkbox', { checked: false }).press('Space');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.keyboard.press('Alt+s');
  await expect(page.getByRole('timer')).toBeHidden();
  await page.clock.fastForward(120_000);

  await logSet(page, 2);
  await page.clock.fastForward(60_000);
  await expect(page.getByRole('timer')).toContainText('0:30');
  await button(page, '+15 seconds of rest').click();
  await expect(page.getByRole('timer')).toContainText('0:45');
  await page.clock.fastForward(60_000);
  await expect(page.getByRole('timer')).toBeHidden();
  await expect.poll(() => alerts).toEqual(['Rest is over']);
});

test('a follow-along workout speaks, pauses, skips and writes its own log', async ({
  open,
  server,
}) => {
  const page = await open(await followAlongClient({ server }));
  const spoken: string[] = [];
  await page.exposeFunction('heard', (words: string) => spoken.push(words));
  await page.evaluate(
    () => void (speechSynthesis.speak = (utterance) => window.heard(utterance.text)),
  );
  await stopClock(page);
  const timer = page.getByRole('timer');
  async function after(seconds: number, shows: string) {
    await page.clock.fastForward(seconds * 1000);
    await expect(timer).toHaveText(shows);
  }

  await button(page, 'Start workout').click();
  await expect(timer).toHaveText('Get ready0:10');
  await after(10, 'Go0:30');
  await expect(text(page, 'Next up: Plank')).toBeVisible();
  await after(30, 'Rest0:15');
  await button(page, 'Pause').click();
  await expect(timer).toHaveText('Paused0:15');
  await after(600, 'Paused0:15');
  await button(page, 'Resume').click();
  await expect(timer).toHaveText('Rest0:15');
  await after(15, 'Go0:30');
  await button(page, 'Skip').click();
  await expect(timer).toHaveText('Rest0:10');
  await after(55, 'Go0:30');
  await page.clock.fastForward(30_000);
  await finishEarly(page);

  await expect(group(page, 'Push-up')).toContainText('Set 130 sSet 230 s');
  await expect(group(page, 'Sets')).toHaveText('Sets3');
  expect(spoken.slice(0, 3)).toEqual([
    'Get ready. Next up: Push-up',
    'Push-up. 30 seconds',
    'Rest. Next up: Plank',
  ]);
});
