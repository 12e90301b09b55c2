import { expect, type Locator, type Page } from '@playwright/test';

// Steps that every feature's journeys take. A feature's own steps sit beside its journeys.

export function button(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

export function heading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function field(within: Page | Locator, name: string) {
  return within.getByLabel(name, { exact: true }).filter({ visible: true });
}

export function group(within: Page | Locator, name: string) {
  return within.getByRole('group', { name, exact: true });
}

/** Covered screens stay in the page, so text is looked for only among what is visible. */
export function text(within: Page | Locator, words: string | RegExp) {
  return within.getByText(words, { exact: true }).filter({ visible: true });
}

export function choose(within: Page | Locator, name: string) {
  return within.getByRole('radio', { name, exact: true }).click();
}

export async function goToTab(page: Page, name: string, section?: string) {
  await button(page.getByRole('navigation', { name: 'Main' }), name).click();
  if (section) await page.getByRole('tab', { name: section, exact: true }).click();
}

export function untilSynced(page: Page) {
  return expect(button(page, 'Sync: Up to date')).toBeVisible();
}

/** Waits until the app can start with no network. */
export async function untilInstalled(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

export async function goOffline(page: Page) {
  await untilInstalled(page);
  await page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

export async function pickFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}
