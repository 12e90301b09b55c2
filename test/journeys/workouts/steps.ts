import type { ProgramDay } from '@coached/domain/programs/program';
import { addDays } from '@coached/domain/time/day';
import { expect, type Page } from '@playwright/test';
import { coachAndClient, newPerson } from '../../harness/people.ts';
import type { TestServer } from '../../harness/server.ts';
import { button, field, goOffline, group, heading, untilSynced } from '../../harness/steps.ts';
import { assignDay, enroll, saveLog, squatLog } from '../../harness/training.ts';

/** A client whose first workout of Foundations of Strength is today. */
export async function enrolledClient({ server }: { server: TestServer }) {
  const client = await newPerson(server, 'client');
  await enroll(client);
  return client;
}

/** A client who squatted 100 kg × 5 last week, and whose coach has set this workout for today. */
export function clientWith(day: Partial<ProgramDay>) {
  return async ({ server }: { server: TestServer }) => {
    const { coach, client } = await coachAndClient(server);
    await saveLog(
      client,
      squatLog(addDays(client.today(), -7), [
        [100, 5],
        [100, 5],
      ]),
    );
    await assignDay(coach, client, day);
    return { ...client, coach };
  };
}

export const supersetClient = clientWith({
  title: 'Push and pull',
  notes: 'Leave a rep to spare today.',
  items: [
    {
      id: 'a',
      exerciseId: 'back-squat',
      sets: 2,
      targetReps: 3,
      maxReps: 5,
      rpe: 8,
      tempo: '31X0',
      warmupSets: 1,
      restSeconds: 0,
      group: 'a',
      progression: { rule: 'reps', stepKg: 2.5 },
      alternativeIds: ['leg-press'],
    },
    {
      id: 'b',
      exerciseId: 'push-up',
      sets: 2,
      targetReps: 10,
      amrap: 'last',
      restSeconds: 90,
      group: 'a',
    },
    {
      id: 'c',
      exerciseId: 'bench-press',
      sets: 1,
      targetReps: 5,
      percentOfMax: 75,
      restSeconds: 90,
    },
    { id: 'd', exerciseId: 'plank', sets: 1, targetSeconds: 45, restSeconds: 0 },
  ],
});

export const followAlongClient = clientWith({
  title: 'Intervals',
  followAlong: true,
  items: ['push-up', 'plank'].map((id) => ({
    id,
    exerciseId: id,
    sets: 2,
    targetSeconds: 30,
    restSeconds: 15,
    group: 'a',
  })),
});

export async function chooseFromMenu(page: Page, of: string, item: string) {
  await button(page, `Options for ${of}`).click();
  await button(page.getByRole('dialog'), item).click();
}

export function setRow(page: Page, number: number) {
  return group(page, `Set ${number}`);
}

/** Ticks a set of the open exercise, after typing into its fields by their names. */
export async function logSet(page: Page, number: number, typed: Record<string, string> = {}) {
  const progress = page.getByRole('progressbar', { name: 'Sets done' });
  const before = Number(await progress.getAttribute('aria-valuenow'));
  for (const [name, value] of Object.entries(typed))
    await field(setRow(page, number), name).fill(value);
  await setRow(page, number).getByRole('checkbox').click();
  await expect(progress).toHaveAttribute('aria-valuenow', String(before + 1));
}

export async function finishEarly(page: Page) {
  await button(page, 'Finish').click();
  await button(page, 'Finish workout').click();
  await expect(heading(page, 'Workout done')).toBeVisible();
}

/** From Today to the summary, with one set of squats. */
export async function quickWorkout(page: Page, weight = '60', reps = '5') {
  await button(page, 'Start workout').click();
  await logSet(page, 1, { 'Weight (kg)': weight, Reps: reps });
  await finishEarly(page);
}

function savedVideos(page: Page) {
  return page.evaluate(async () => {
    const held = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return held
      .flat()
      .map(({ url }) => url)
      .filter((url) => url.includes('.mp4'))
      .join();
  });
}

/** Goes offline once the first exercise's video has been saved. */
export async function withVideos(page: Page) {
  await untilSynced(page);
  await expect.poll(() => savedVideos(page)).toContain('back-squat');
  await goOffline(page);
}

/** Goes offline in a browser that has evicted the saved videos. */
export async function withoutVideos(page: Page) {
  await withVideos(page);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.evaluate(async () => {
    for (const name of await caches.keys())
      if (!name.startsWith('workbox')) await caches.delete(name);
  });
}
