import { createRow } from '@coached/domain/sync/change';
import type { Locator, Page } from '@playwright/test';
import { expect } from '../../harness/browser.ts';
import type { TestPerson } from '../../harness/people.ts';
import { field } from '../../harness/steps.ts';
import { sampleDay, sampleProgram } from '../../harness/training.ts';

export async function typeLines(page: Page, lines: string[]) {
  for (const line of lines) {
    await page.keyboard.insertText(line);
    await page.keyboard.press('Enter');
  }
}

export async function retype(within: Locator, name: string, written: string) {
  await field(within, name).fill(written);
  await field(within, name).press('Enter');
}

export function expectExercises(day: Locator, names: string[]) {
  return expect(day.getByRole('group')).toContainText(names);
}

/** A coach's program whose two days, Squats and Presses, follow one another. */
export async function twoDayProgram(coach: TestPerson) {
  const program = sampleProgram();
  const press = {
    id: 'item-1',
    exerciseId: 'bench-press',
    sets: 3,
    targetReps: 5,
    restSeconds: 90,
  };
  await coach.write(coach.account, createRow('programs', program));
  for (const day of [{}, { day: 2, title: 'Presses', items: [press] }])
    await coach.write(coach.account, createRow('programDays', sampleDay(program.id, day)));
  return `/programs/${program.id}/edit`;
}
