import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../harness/browser.ts';
import { chatting, say } from '../harness/chat.ts';
import { DESKTOP } from '../harness/chromium.ts';
import { button, field, heading } from '../harness/steps.ts';

async function tabTo(target: Locator, key = 'Tab') {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 15; presses++) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

async function use(target: Locator, way = 'Tab') {
  await tabTo(target, way);
  await target.page().keyboard.press('Enter');
}

function hear(page: Page, words: string) {
  return expect(page.locator('#announcements')).toContainText(words);
}

test('with only a keyboard, the focus is never lost and what happens is said', async ({
  server,
  open,
}) => {
  const { coach, client, scope } = await chatting(server);
  const page = await open(client, '/', { viewport: DESKTOP });
  const { keyboard } = page;
  await expect(heading(page, 'Today')).toBeFocused();
  await expect(page.locator('#announcements')).toBeAttached();

  await test.step('Enter in a form shows its fault, and then saves', async () => {
    await use(button(page, 'Add habit'));
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await use(field(page, 'Name'));
    await expect(field(page, 'Name')).toHaveAccessibleDescription('Fill this in.');
    await keyboard.type('Stretch');
    await keyboard.press('Enter');
    await hear(page, 'Save: done');
    await expect(page.getByRole('checkbox', { name: /^Stretch/ })).toBeFocused();
  });

  await test.step('a screen opens at its heading, and Back returns to what opened it', async () => {
    await use(button(page, 'All habits'));
    await expect(heading(page, 'Habits')).toBeFocused();
    await expect(page).toHaveTitle('Habits · Coached');
    await use(button(page, 'Back'), 'Shift+Tab');
    await expect(button(page, 'All habits')).toBeFocused();
  });

  await test.step('arrows move along tabs', async () => {
    await use(button(page, 'Progress'), 'Shift+Tab');
    await expect(heading(page, 'Progress')).toBeFocused();
    await tabTo(page.getByRole('tab', { name: 'Measurements' }));
    await keyboard.press('ArrowLeft');
    await keyboard.press('Space');
    await expect(page.getByRole('tab', { name: 'Badges', selected: true })).toBeFocused();
  });

  await test.step('a search says how much it found', async () => {
    await use(button(page, 'Train'), 'Shift+Tab');
    await tabTo(page.getByRole('tab', { name: 'My plan' }));
    for (const key of ['ArrowRight', 'Space']) await keyboard.press(key);
    await tabTo(field(page, 'Search programs'));
    await keyboard.type('Foundations of Strength');
    await hear(page, '1 result');
    await keyboard.type(' for cats');
    await hear(page, 'No results');
  });

  await test.step('a message is read out, and Tab passes the conversation to answer it', async () => {
    await say(coach, scope, 'Well done');
    await hear(page, 'Casey Coach wrote: Well done');
    await use(button(page, /^Chat/), 'Shift+Tab');
    await expect(heading(page, 'Chat')).toBeFocused();
    await expect(page.getByRole('log')).toContainText('Well done');
    await tabTo(page.getByRole('log'));
    await keyboard.press('Tab');
    await expect(button(page, 'Add a photo or video')).toBeFocused();
  });
});
