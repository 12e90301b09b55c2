import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';
import { expect } from '../harness/browser.ts';
import { test } from '../screens/scene.ts';
import { scenes } from '../screens/scenes.ts';

const AXE = await readFile(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

const WCAG_AA: RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // This experimental rule takes the initials in an avatar, or a day's letter, for a label.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

/** The themes differ in nothing else. */
const COLOURS: RunOptions = { runOnly: ['color-contrast', 'link-in-text-block'] };

function violationsIn(page: Page, rules: RunOptions) {
  return page.evaluate(async (options) => {
    // A toast that is fading has no one contrast.
    const { violations } = await window.axe.run(
      { exclude: ['[data-sonner-toaster]'] },
      { ...options, resultTypes: ['violations'] },
    );
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  }, rules);
}

/** A browser draws it, where a phone crashes. */
function textOutsideText(page: Page) {
  return page
    .locator(
      'xpath=(//div | //*[@data-box])[text()][not(ancestor-or-self::*[@data-span or @data-sonner-toaster])]',
    )
    .allTextContents();
}

for (const [name, scene] of scenes) {
  test(`${name} opens, and meets WCAG 2.2 AA in both themes as far as axe can tell`, async ({
    stageScene,
  }) => {
    const page = await stageScene(scene);
    await page.evaluate(AXE);
    expect(await violationsIn(page, WCAG_AA), 'light').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForFunction(() => document.documentElement.style.colorScheme === 'dark');
    expect(await violationsIn(page, COLOURS), 'dark').toEqual([]);
    expect(await textOutsideText(page), 'text outside Text').toEqual([]);
  });
}
