import type { Page } from '@playwright/test';
import { button, pickFile } from '../../harness/steps.ts';

export function chooseFromLibrary(page: Page, buffer: Buffer) {
  return pickFile(page, 'Choose from library', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

export async function compareFirstAndLast(page: Page) {
  await button(page, 'Compare').click();
  const fronts = page.getByRole('checkbox', { name: 'Front' });
  await fronts.first().click();
  await fronts.last().click();
}
