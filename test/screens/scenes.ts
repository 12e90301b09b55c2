import { readdir } from 'node:fs/promises';
import type { Scene } from './scene.ts';

const journeys = new URL('../journeys/', import.meta.url);
const files = (await readdir(journeys, { recursive: true })).filter((file) =>
  file.endsWith('scenes.ts'),
);

/** Every feature's scenes, from the `scenes.ts` beside its journeys, named `feature/scene`. */
export const scenes: [string, Scene][] = [];
for (const file of files.toSorted()) {
  const own: { scenes: Record<string, Scene> } = await import(new URL(file, journeys).href);
  for (const [name, scene] of Object.entries(own.scenes))
    scenes.push([file.replace('scenes.ts', name), scene]);
}
