import { expect, type Page } from '@playwright/test';
import { newPerson } from '../../harness/people.ts';
import type { TestServer } from '../../harness/server.ts';
import { button, field, group, heading } from '../../harness/steps.ts';
import { enroll } from '../../harness/training.ts';

/** A client whose first workout of Foundations of Strength is today. */
export async function enrolledClient({ server }: { server: TestServer }) {
  const client = await newPerson(server, 'client');
  await enroll(client);
  return client;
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
