import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtempDisposable, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createThrowawayDatabase } from '@coached/dev/databases';
import { startMailbox } from '@coached/dev/mail/mailbox';
import { connectDatabase } from '@coached/server/database/connect';
import { query } from '@coached/server/database/query';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import { newBrowserDevice } from '../harness/browser.ts';
import { PHONE } from '../harness/chromium.ts';
import { eventually } from '../harness/providers.ts';
import { reservePort } from '../harness/server.ts';
import { button, text } from '../harness/steps.ts';
import { FOUNDATIONS } from '../harness/training.ts';
import { signUp } from '../journeys/accounts/steps.ts';
import { quickWorkout } from '../journeys/workouts/steps.ts';

test("the last commit, built and started by the Dockerfile's commands, does the main job", async ({
  browser,
}) => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'coached-production-'));
  const clone = join(folder.path, 'coached');
  await execa`git clone --quiet ${join(import.meta.dirname, '../..')} ${clone}`;
  await rm(join(clone, '.git'), { recursive: true });

  const dockerfile = await readFile(join(clone, 'Dockerfile'), 'utf8');
  // npm has put this checkout's own tools on the path.
  const PATH = process.env.PATH.split(delimiter)
    .filter((each) => !each.includes('node_modules'))
    .join(delimiter);
  const inClone = execa({ cwd: clone, env: { PATH }, stderr: 'inherit' });
  await inClone(/^RUN (npm .*)/m.exec(dockerfile)[1], { shell: true, stdout: 'inherit' });
  for (const name of ['typescript', 'expo', '@playwright/test', 'smtp-server', '@coached/dev'])
    assert.ok(!existsSync(join(clone, 'node_modules', name)), `${name} was not pruned`);

  await using database = await createThrowawayDatabase();
  await using mailbox = await startMailbox();
  const port = await reservePort();
  const url = `http://localhost:${port}`;
  const withSettings = inClone({
    env: {
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      PORT: String(port),
      SECRET: randomUUID(),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'coached@example.test',
      MEDIA_FOLDER: join(folder.path, 'media'),
    },
  });
  const server = withSettings`${JSON.parse(/^CMD (.*)/m.exec(dockerfile)[1])}`;
  try {
    await eventually(async () => assert.ok((await fetch(`${url}/api/health`)).ok));
    for (const path of ['/dev', '/dev/mail', '/dev/sign-in?as=coach', '/api/metrics', '/.env'])
      assert.equal((await fetch(url + path, { redirect: 'manual' })).status, 404, path);

    const { context, errors } = await newBrowserDevice(browser, { url }, null, { viewport: PHONE });
    const page = await context.newPage();
    await page.goto('/');
    const { email } = await signUp(page, { mailbox }, { role: 'client' });
    assert.match((await mailbox.take(email)).subject, /^A passkey was added/);
    await page.goto(`/programs/${FOUNDATIONS}/start`);
    await button(page, 'Start program').click();
    await quickWorkout(page, '62.5', '5');
    await expect(text(page, 'Synced')).toBeVisible({ timeout: 30_000 });
    assert.deepEqual(errors, []);

    await using stored = connectDatabase(database.url, console);
    assert.partialDeepStrictEqual(
      await query(stored.db, 'select exercises from workout_logs', []),
      [{ exercises: [{ sets: [{ weightKg: 62.5, reps: 5 }] }] }],
    );
    const { stdout } = await withSettings`npm run --silent admin -- accounts`;
    assert.equal(JSON.parse(stdout)[0].email, email);
  } finally {
    server.kill('SIGTERM');
  }
  const { stdout: log } = await server;
  for (const event of ['signed-in', 'passkey-added'])
    assert.ok(log.includes(`"event":"${event}"`), event);
});
