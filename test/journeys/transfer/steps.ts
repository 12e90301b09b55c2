import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, pickFile } from '../../harness/steps.ts';

export function chooseDocument(page: Page, content: string | Buffer, name = 'strong.csv') {
  return pickFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function downloadBy(page: Page, name: string | RegExp) {
  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await saved.path());
}
