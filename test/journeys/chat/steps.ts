import type { Locator, Page } from '@playwright/test';
import { expect } from '../../harness/browser.ts';
import { button, field } from '../../harness/steps.ts';

export async function writeMessage(within: Page | Locator, words: string) {
  await field(within, 'Message').fill(words);
  await button(within, 'Send').click();
}

export function bubble(page: Page, words: string | RegExp) {
  return page.getByRole('article').filter({ hasText: words });
}

export function expectState(page: Page, words: string, state: 'Queued' | 'Sent' | 'Read') {
  return expect(bubble(page, words).getByRole('button', { name: state })).toBeVisible();
}

/** As when the tab is put behind another, or brought back. */
export function setHidden(page: Page, hidden: boolean) {
  return page.evaluate((isHidden) => {
    Object.defineProperty(document, 'visibilityState', {
      value: isHidden ? 'hidden' : 'visible',
      configurable: true,
    });
    Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}
