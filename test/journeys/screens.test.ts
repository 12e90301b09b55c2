import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../harness/browser.ts';
import { test } from '../screens/scene.ts';
import { scenes } from '../screens/scenes.ts';

/** A toast that is fading has no one contrast. */
const TOASTS = '[data-sonner-toaster]';

function violationsIn({ violations }) {
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** The themes differ only in colour, so the axe that is already in the page looks only at that. */
async function analyzeInTheDark(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction(() => document.documentElement.style.colorScheme === 'dark');
  return page.evaluate(
    (toasts) =>
      window.axe.run(
        { exclude: [toasts] },
        { runOnly: ['color-contrast', 'link-in-text-block'], resultTypes: ['violations'] },
      ),
    TOASTS,
  );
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
    const inTheLight = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      // This experimental rule takes the initials in an avatar, or a day's letter, for a label.
      .disableRules('label-content-name-mismatch')
      .exclude(TOASTS)
      .analyze();
    expect(violationsIn(inTheLight), 'light').toEqual([]);
    expect(violationsIn(await analyzeInTheDark(page)), 'dark').toEqual([]);
    expect(await textOutsideText(page), 'text outside Text').toEqual([]);
  });
}
