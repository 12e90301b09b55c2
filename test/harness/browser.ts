import { SESSION_COOKIE } from '@coached/server/accounts/authenticate';
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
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

/** Lets the app install itself, which is slow. A page needs that before it goes offline. */
export const INSTALLED: BrowserContextOptions = { serviceWorkers: 'allow' };

/** The browser reports every failed request on the console, and tests cause those on purpose. */
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to|when fetching the script/;

export interface BrowserDevice {
  context: BrowserContext;
  /** What its pages have thrown or logged as errors. */
  errors: string[];
}

export async function newBrowserDevice(
  browser: Browser,
  { url }: { url: string },
  person: { token: string } | null,
  options: BrowserContextOptions = {},
): Promise<BrowserDevice> {
  const context = await browser.newContext({ baseURL: url, timezoneId: middayZone(), ...options });
  const errors: string[] = [];
  context.on('weberror', (error) => errors.push(error.error().stack || error.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text()))
      errors.push(message.text());
  });
  if (person)
    await context.addCookies([{ name: SESSION_COOKIE, value: person.token, url, httpOnly: true }]);
  return { context, errors };
}

export const test = base.extend<{ open: Open }, { server: TestServer; webRoot?: string }>({
  webRoot: [undefined, { scope: 'worker', option: true }],

  server: [
    async ({ webRoot }, provide) => {
      await using server = await startServer({
        webRoot,
        withProviders: { timezone: middayZone() },
      });
      await provide(server);
    },
    { scope: 'worker' },
  ],

  async open({ browser, server }, provide) {
    const devices: BrowserDevice[] = [];
    await provide(async (person, path = '/', options = {}) => {
      const device = await newBrowserDevice(browser, server, person, {
        serviceWorkers: 'block',
        ...options,
      });
      devices.push(device);
      const page = await device.context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(
      devices.flatMap(({ errors }) => errors),
      'errors in the page',
    ).toEqual([]);
  },
});
