import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_FOLDER } from '@coached/content/media';
import { at, commit } from '@coached/dev/demo/step';
import { newMessage } from '@coached/domain/chat/message';
import { createRow } from '@coached/domain/sync/change';
import { addMs, DAY_MS } from '@coached/domain/time/instant';
import { range } from 'es-toolkit';
import { expect, INSTALLED, test } from '../../harness/browser.ts';
import { chatting, say } from '../../harness/chat.ts';
import { DESKTOP } from '../../harness/chromium.ts';
import { plainImage } from '../../harness/media.ts';
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  group,
  pickFile,
  text,
} from '../../harness/steps.ts';
import { enroll } from '../../harness/training.ts';
import { chooseFromLibrary } from '../progress/steps.ts';
import { chooseFromMenu, finishEarly, logSet } from '../workouts/steps.ts';
import { bubble, expectState, setHidden, writeMessage } from './steps.ts';

test('offline, messages queue in order and a draft survives; too much text is refused and kept', async ({
  open,
  server,
}) => {
  const { coach, client, threadId } = await chatting(server);
  const page = await open(client, '/chat', INSTALLED);
  await expect(text(page, 'No messages yet')).toBeVisible();
  await goOffline(page);
  const written = ['<b>مرحبا</b> 💪', 'See example.com/plan.', 'Oops'];
  for (const words of written) await writeMessage(page, words);
  await button(page, 'Add a photo or video').click();
  await chooseFromLibrary(page, await plainImage().toBuffer());
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await writeMessage(page, 'Lunch');
  await field(page, 'Message').fill('x'.repeat(2001));
  await expect(text(page, 'Use at most 2,000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await bubble(page, 'Oops').getByRole('button').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
  await expect(bubble(page, 'Oops')).toHaveCount(0);

  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('x'.repeat(2001));
  await expectState(page, 'Lunch', 'Queued');
  await goOnline(page);
  await expectState(page, 'Lunch', 'Sent');

  const coachs = await open(coach, `/messages/${threadId}`);
  await expect(coachs.getByRole('article')).toContainText([written[0], written[1], 'Lunch']);
  await expect(coachs.getByRole('article')).toHaveCount(3);
  await expect(coachs.getByRole('link')).toHaveAttribute('href', 'https://example.com/plan');
  await expect(bubble(coachs, 'Lunch').locator('img')).toBeAttached();
});

test('what a coach reads with no signal stops counting as unread', async ({ open, server }) => {
  const { coach, client, scope, threadId } = await chatting(server);
  const page = await open(coach, `/messages/${threadId}`, { ...INSTALLED, viewport: DESKTOP });
  await expect(field(page, 'Message')).toBeVisible();
  await setHidden(page, true);
  await say(client, scope, 'Knee is better');
  await expect(bubble(page, 'Knee is better')).toBeVisible();
  const counts = page.getByRole('img', { name: '1 unread' });
  await expect(counts).toHaveCount(2);
  await goOffline(page);
  await setHidden(page, false);
  await expect(counts).toHaveCount(0);
});

test('history pages in without a jump, and a search opens the thread at an old message', async ({
  open,
  server,
}) => {
  const { coach, scope, threadId } = await chatting(server);
  const notes = range(300).map((number) =>
    createRow('messages', newMessage(coach.userId, randomUUID(), { text: `Note ${number}.` })),
  );
  await commit(
    { ...at(server.services, addMs(server.clock(), -60 * DAY_MS)), effects: {} },
    scope,
    notes,
  );
  const page = await open(coach, `/messages/${threadId}`, { viewport: DESKTOP });
  await expect(bubble(page, 'Note 299.')).toBeInViewport();

  const oldest = bubble(page, 'Note 270.');
  const top = await oldest.evaluate((element) => {
    element.scrollIntoView();
    return element.getBoundingClientRect().top;
  });
  await expect(bubble(page, 'Note 255.')).toBeAttached();
  expect((await oldest.boundingBox())?.y).toBeCloseTo(top, 0);

  await page.getByRole('searchbox').fill('note 12.');
  await page.getByRole('button', { name: 'You: Note 12.' }).click();
  await expect(bubble(page, 'Note 12.')).toBeInViewport();
  await button(page, 'Go to latest').click();
  await expect(bubble(page, 'Note 299.')).toBeInViewport();
});

test('a coach saves a reply, schedules a message, and writes to all their clients', async ({
  open,
  server,
}) => {
  const { coach, client, threadId } = await chatting(server);
  const page = await open(coach, `/messages/${threadId}`, { viewport: DESKTOP });
  await button(page, 'Saved replies and send later').click();
  await button(page, 'Saved replies').click();
  await button(page, 'New saved reply').click();
  await field(page, 'Reply').fill('Great work');
  await button(page, 'Save').click();
  await button(page, 'Great work').click();
  await expect(field(page, 'Message')).toHaveValue('Great work');
  await button(page, 'Saved replies and send later').click();
  await button(page, 'Send later').click();
  await button(page, 'Schedule').click();
  await expect(text(page, '1 message scheduled').first()).toBeVisible();

  await button(page, 'Message several clients').click();
  await field(page, 'Message').fill('The gym is shut on Friday');
  await page.getByRole('checkbox', { name: 'Robin Client' }).click();
  await button(page, 'Send to 1 client').click();

  const phone = await open(client, '/chat');
  await expect(phone.getByRole('article')).toHaveText([/The gym is shut on Friday/]);
});

test('a set filmed offline in the player reaches the coach, who slows it and answers on the workout', async ({
  open,
  server,
}) => {
  const { coach, client, threadId } = await chatting(server);
  await enroll(client);
  const page = await open(client, '/', INSTALLED);
  await button(page, 'Start workout').click();
  await goOffline(page);
  await chooseFromMenu(page, 'Back squat', 'Send for a form check');
  await pickFile(page, 'Record video', {
    name: 'set.mp4',
    mimeType: 'video/mp4',
    buffer: await readFile(join(MEDIA_FOLDER, 'back-squat.mp4')),
  });
  await expect(button(page, 'Remove Video')).toBeVisible();
  await writeMessage(page, 'Deep enough?');
  await expect(text(page, 'Added to the chat')).toBeVisible();
  await logSet(page, 1, { 'Weight (kg)': '60', Reps: '5' });
  await finishEarly(page);
  await goOnline(page);
  await expect(text(page, 'Synced')).toBeVisible();
  await expect
    .poll(
      async () =>
        (
          await server.services.db
            .selectFrom('mediaFiles')
            .select('contentType')
            .where('ownerId', '=', client.userId)
            .executeTakeFirst()
        )?.contentType,
    )
    .toBe('video/mp4');

  const desk = await open(coach, `/messages/${threadId}`);
  await button(desk, 'Video from Robin Client').click();
  await choose(desk, '0.25×');
  await expect(desk.locator('video')).toHaveJSProperty('playbackRate', 0.25);
  await button(desk, 'Close').click();
  await bubble(desk, 'Deep enough?').getByRole('button', { name: 'Squat and bench' }).click();
  const discussion = group(desk, 'Messages about this');
  await expect(discussion).toContainText('Deep enough?');
  await writeMessage(discussion, 'Plenty');
  await expect(bubble(page, 'Plenty')).toBeVisible();
});
