import type { Page } from '@playwright/test';
import { button } from '../../harness/steps.ts';

export async function chooseFromLibrary(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function compareFirstAndLast(page: Page) {
  await button(page, 'Compare').click();
  const fronts = page.getByRole('checkbox', { name: 'Front' });
  await fronts.first().click();
  await fronts.last().click();
}
