import { loadDemo } from '@coached/dev/demo/demo';
import type { Demo } from '@coached/dev/demo/step';
import { startSession } from '@coached/server/accounts/sessions';
import type { Page } from '@playwright/test';
import { test as base, expect, type Open } from '../harness/browser.ts';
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
  path: string | ((stage: Stage) => string);
  act?: (page: Page, stage: Stage) => Promise<unknown>;
  /** Text that is there once the scene is. */
  shows: string | RegExp;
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

export const test = base.extend<{ stageScene: (scene: Scene) => Promise<Page> }, { demo: Demo }>({
  demo: [
    async ({ server }, provide) => provide(await loadDemo(server.services, middayZone())),
    { scope: 'worker' },
  ],

  stageScene: ({ server, demo, open }, provide) =>
    provide(async (scene) => {
      const stage = { server, demo, open };
      const page = await open(
        await cast(scene, stage),
        typeof scene.path === 'string' ? scene.path : scene.path(stage),
      );
      await scene.act?.(page, stage);
      await expect(text(page, scene.shows).first()).toBeVisible();
      return page;
    }),
});
