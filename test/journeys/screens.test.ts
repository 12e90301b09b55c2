import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../harness/browser.ts';
import { test } from '../screens/scene.ts';
import { scenes } from '../screens/scenes.ts';

for (const [name, scene] of scenes) {
  test(`${name} opens, and meets WCAG 2.2 AA as far as axe can tell`, async ({ stageScene }) => {
    const page = await stageScene(scene);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      // This experimental rule takes the initials in an avatar, or a day's letter, for a label.
      .disableRules('label-content-name-mismatch')
      // A toast that is fading has no one contrast.
      .exclude('[data-sonner-toaster]')
      .analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  });
}
