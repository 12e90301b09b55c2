import { SESSION_COOKIE } from '@coached/server/accounts/authenticate';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { middayZone } from './people.ts';
import { startServer, type TestServer } from './server.ts';

export { expect };

/** Opens the app in a browser of its own: signed in as this person, or with `null`, as nobody. */
export type Open = (
  person: { token: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** The browser reports every failed request on the console, and tests cause those on purpose. */
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to|when fetching the script/;

export const test = base.extend<{ open: Open }, { server: TestServer }>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      await using server = await startServer({ withProviders: { timezone: middayZone() } });
      await provide(server);
    },
    { scope: 'worker' },
  ],

  async open({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        timezoneId: middayZone(),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack || error.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
          errors.push(message.text());
      });
      if (person)
        await context.addCookies([
          { name: SESSION_COOKIE, value: person.token, url: server.url, httpOnly: true },
        ]);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the page').toEqual([]);
  },
});
