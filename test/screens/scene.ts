import { loadDemo } from '@coached/dev/demo/demo';
import type { Demo } from '@coached/dev/demo/step';
import { clientScope } from '@coached/domain/sync/scope';
import { startSession } from '@coached/server/accounts/sessions';
import type { Page } from '@playwright/test';
import {
  type BrowserDevice,
  expect,
  INSTALLED,
  newBrowserDevice,
  type Open,
  test as base,
} from '../harness/browser.ts';
import { middayZone, newPerson } from '../harness/people.ts';
import type { TestServer } from '../harness/server.ts';
import { text } from '../harness/steps.ts';

interface Stage {
  server: TestServer;
  demo: Demo;
  open: Open;
}

/** One screen in one state. */
export interface Scene {
  /** The demo's people are shared between scenes, so a scene that changes data takes a new one. */
  as:
    | 'nobody'
    | 'demoClient'
    | 'demoCoach'
    | 'newClient'
    | 'newCoach'
    | ((stage: Stage) => Promise<{ token: string }>);
  path: string | ((stage: Stage) => string | Promise<string>);
  /** Only then is the app installed, which is slow. */
  goesOffline?: boolean;
  act?: (page: Page, stage: Stage) => Promise<unknown>;
  /** Text that is there once the scene is. */
  shows: string | RegExp;
}

/** The id of the demo client's newest row in a table. */
export async function demoRowId({ services: { db }, members: [client] }: Demo, table) {
  const rows = db.selectFrom(table).select('id').where('scope', '=', clientScope(client.id));
  return (await rows.orderBy('id', 'desc').executeTakeFirstOrThrow()).id;
}

async function cast({ as }: Scene, stage: Stage) {
  const { server, demo } = stage;
  if (typeof as === 'function') return as(stage);
  if (as === 'nobody') return null;
  if (as === 'newClient' || as === 'newCoach')
    return newPerson(server, as === 'newCoach' ? 'coach' : 'client');
  return {
    token: await startSession(
      server.services,
      as === 'demoCoach' ? demo.coachId : demo.members[0].id,
    ),
  };
}

export const test = base.extend<
  { stageScene: (scene: Scene) => Promise<Page> },
  { demo: Demo; kept: Map<Scene['as'], BrowserDevice> }
>({
  demo: [
    async ({ server }, provide) => provide(await loadDemo(server.services, middayZone())),
    { scope: 'worker' },
  ],

  kept: [({ browserName: _browserName }, provide) => provide(new Map()), { scope: 'worker' }],

  async stageScene({ browser, server, demo, open, kept }, provide) {
    const stage = { server, demo, open };

    /** Scenes that only look at the demo share a device, since its first sync is most of their cost. */
    async function openKept(scene: Scene, path: string) {
      const device =
        kept.get(scene.as) ?? (await newBrowserDevice(browser, server, await cast(scene, stage)));
      kept.set(scene.as, device);
      const page = await device.context.newPage();
      await page.goto(path);
      return page;
    }

    await provide(async (scene) => {
      const path = typeof scene.path === 'string' ? scene.path : await scene.path(stage);
      const onlyLooks = !scene.act && (scene.as === 'demoClient' || scene.as === 'demoCoach');
      const page = await (onlyLooks
        ? openKept(scene, path)
        : open(await cast(scene, stage), path, scene.goesOffline ? INSTALLED : {}));
      await scene.act?.(page, stage);
      await expect(text(page, scene.shows).first()).toBeVisible();
      return page;
    });

    for (const { context, errors } of kept.values()) {
      await Promise.all(context.pages().map((page) => page.close()));
      expect(errors.splice(0), 'errors in the page').toEqual([]);
    }
  },
});
