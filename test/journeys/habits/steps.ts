import type { Locator, Page } from '@playwright/test';

export function habitBox(within: Page | Locator, title: string) {
  return within.getByRole('checkbox', { name: title });
}

/** Moves the device's clock, as if the app had been put away until then. */
export async function wakeAt(page: Page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
