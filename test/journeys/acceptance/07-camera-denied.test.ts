import { expect, test } from '../../harness/browser.ts';
import { plainImage } from '../../harness/media.ts';
import { newPerson } from '../../harness/people.ts';
import { button, text } from '../../harness/steps.ts';
import { chooseFromLibrary } from '../progress/steps.ts';

test('7. Photo permission denied: with the camera denied, "Add photo" explains and offers settings, and the library still works', async ({
  open,
  server,
}) => {
  // Start: the camera is denied.
  const page = await open(await newPerson(server, 'client'), '/progress/photos', {
    permissions: [],
  });

  // Action: tap "Add photo".
  await button(page, 'Add photo').click();

  // Expected: an explanation and a settings button, and no crash.
  await expect(text(page, /isn't allowed to use the camera/)).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(text(page, "Open this site's settings, and find Camera.")).toBeVisible();

  await chooseFromLibrary(page, Buffer.from('not a picture'));
  await expect(text(page, /can't be read as a picture/)).toBeVisible();
  await chooseFromLibrary(page, await plainImage().toBuffer());
  await button(page, 'Save').click();
  await expect(button(page, /^Front, /)).toBeVisible();
});
