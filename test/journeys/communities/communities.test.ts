import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { plainImage } from '../../harness/media.ts';
import { newPerson } from '../../harness/people.ts';
import { button, choose, field, goOffline, goOnline, text } from '../../harness/steps.ts';
import { saveLog, squatLog } from '../../harness/training.ts';
import { chooseFromLibrary } from '../progress/steps.ts';

test('a coach opens a community, and a client with no coach joins, shares a workout and gets a reply', async ({
  open,
  server,
}) => {
  const [coach, client] = [await newPerson(server, 'coach'), await newPerson(server, 'client')];
  const log = squatLog(client.today(), [[60, 5]]);
  await saveLog(client, log);
  const desk = await open(coach, '/communities');
  await button(desk, 'New community').click();
  await field(desk, 'Name').fill('Dawn patrol');
  await desk.getByRole('radiogroup', { name: 'Goal' }).getByRole('radio').first().click();
  await button(desk, 'Save').click();
  await expect(text(desk, 'Choose one.')).toBeVisible();
  await choose(desk, 'Everyone on this server');
  await button(desk, 'Save').click();
  await expect(text(desk, 'No posts yet')).toBeVisible();

  const page = await open(client, '/chat/communities', INSTALLED);
  await page.getByRole('searchbox').fill('DAWN');
  await button(page, /^Dawn patrol/).click();
  await button(page, 'Join').click();
  await button(page, 'Write a post').click();
  await field(page, 'Your post').fill('First squats');
  await chooseFromLibrary(page, await plainImage().toBuffer());
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await button(page, 'Share a result').click();
  await page.getByRole('button', { name: log.title }).click();
  await goOffline(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');
  await goOnline(page);
  await button(page, 'Post').click();
  await expect(page.getByRole('article')).toContainText(/First squats.*300\skg/);
  await button(page, 'Back').click();

  await desk.reload();
  await expect(desk.getByRole('article').locator('img')).toBeAttached();
  await button(desk, 'Like').click();
  await button(desk, 'Comment').click();
  await field(desk, 'Write a comment').fill('Welcome');
  await button(desk, 'Send').click();

  await button(page, /^Casey Coach replied/).click();
  await expect(page.getByRole('article')).toContainText(['1 like', 'Welcome']);
  await button(page, 'Options for Comment by Casey Coach').click();
  await button(page, 'Block Casey Coach').click();
  await button(page, 'Block').click();
  await expect(text(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Options for Post by Robin Client').click();
  await button(page, 'Edit').click();
  await field(page, 'Your post').fill('My first squats');
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toContainText(/Edited.*My first squats/);
});
