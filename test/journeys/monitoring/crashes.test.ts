import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as textOf } from 'node:stream/consumers';
import { createRow } from '@coached/domain/sync/change';
import { callFor } from '@coached/domain/sync/write-routes';
import { SESSION_COOKIE } from '@coached/server/accounts/authenticate';
import { query } from '@coached/server/database/query';
import { expect, test } from '../../harness/browser.ts';
import { apiOf, middayZone } from '../../harness/people.ts';
import { spawnServer } from '../../harness/process.ts';
import { reservePort } from '../../harness/server.ts';
import { button, goToTab, heading } from '../../harness/steps.ts';
import { squatLog } from '../../harness/training.ts';
import { enrolledClient, logSet, setRow } from '../workouts/steps.ts';

test('a crashed screen offers a way back and loses no workout, and Sentry and the log get nothing private', async ({
  browser,
  server,
}) => {
  const envelopes: string[] = [];
  await using collector = createServer((request, response) => {
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' });
    void textOf(request)
      .then((envelope) => envelopes.push(envelope))
      .finally(() => response.end('{}'));
  }).listen(await reservePort(), '127.0.0.1');
  await once(collector, 'listening');
  await using monitored = await spawnServer(server, {
    environment: {
      SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1`,
      SENTRY_TRACES_RATE: '1',
    },
  });
  const client = await enrolledClient({ server });
  await using page = await browser.newPage({
    baseURL: monitored.url,
    timezoneId: middayZone(),
    serviceWorkers: 'block',
  });
  await page
    .context()
    .addCookies([{ name: SESSION_COOKIE, value: client.token, url: monitored.url }]);
  await Promise.all([page.waitForResponse(/sentry-/), page.goto('/')]);
  await button(page, 'Start workout').click();
  await logSet(page, 1, { 'Weight (kg)': '137.25', Reps: '5' });
  await button(page, 'Minimise workout').click();

  // PostgreSQL's error for this quotes the whole row.
  const constrain = (change: string) =>
    query(server.services.db, `alter table workout_logs ${change}`, []);
  await constrain(`add constraint broken check (note <> 'My knee hurts')`);
  const { route, input } = callFor({
    writeId: randomUUID(),
    stamp: server.clock(),
    scope: client.scope,
    intent: createRow(
      'workoutLogs',
      squatLog(client.today(), [[137.25, 5]], { note: 'My knee hurts' }),
    ),
  });
  await expect(apiOf(monitored, client).call(route, input)).rejects.toThrow('server-error');
  await constrain('drop constraint broken');
  await page.route('**/api/communities?*', (request) =>
    request.fulfill({ json: { communities: [null] } }),
  );
  await goToTab(page, 'Chat', 'Communities');
  await button(page, 'Go home').click();
  await expect(heading(page, 'Today')).toBeVisible();

  const sent = (...words: string[]) =>
    envelopes.some((envelope) => words.every((word) => envelope.includes(word)));
  await expect
    .poll(() =>
      ['"platform":"node"', '"platform":"javascript"'].flatMap((from) => [
        sent(from, '"exception"', client.userId),
        sent(from, '"type":"transaction"'),
      ]),
    )
    .toEqual([true, true, true, true]);
  expect(monitored.log()).toContain('A request failed');
  for (const secret of [client.email, client.token, 'Robin', 'knee', 'weightKg'])
    expect(envelopes.join() + monitored.log()).not.toContain(secret);
  await page.goto('/workout');
  await expect(setRow(page, 1).getByRole('checkbox')).toBeChecked();
});
