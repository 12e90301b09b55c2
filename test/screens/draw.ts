import { fileURLToPath } from 'node:url';
import { DESKTOP, PHONE } from '../harness/chromium.ts';
import { test } from './scene.ts';
import { scenes } from './scenes.ts';

const SETTLE_MS = 400;

for (const [name, scene] of scenes) {
  test(name, async ({ stageScene }) => {
    const page = await stageScene(scene);
    for (const [width, viewport] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        const file = new URL(
          `../../screenshots/${name}-${width}-${colorScheme}.png`,
          import.meta.url,
        );
        await page.screenshot({ path: fileURLToPath(file) });
      }
    }
  });
}
