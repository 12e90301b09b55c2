import { mkdir, mkdtempDisposable, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { thumbnailOf } from '@coached/domain/media/key';
import type { Instant } from '@coached/domain/time/instant';
import type { StorageSettings } from '../settings.ts';

export const INCOMING = 'incoming';

/** It is on the media volume, so that a finished file takes its place in one step. */
async function incomingFolder({ mediaFolder }: StorageSettings): Promise<string> {
  const folder = join(mediaFolder, INCOMING);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

export async function scratchFolder(
  settings: StorageSettings,
): Promise<{ path: string } & AsyncDisposable> {
  return mkdtempDisposable(join(await incomingFolder(settings), 'upload-'));
}

/** Moves a finished file to its key, and gives its size. */
export async function placeFile(
  { mediaFolder }: StorageSettings,
  path: string,
  key: string,
): Promise<number> {
  const target = join(mediaFolder, key);
  await using file = await open(path, 'r+');
  // The device may drop its copy as soon as it is answered.
  await file.sync();
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  await rename(path, target);
  return (await file.stat()).size;
}

export async function removeFile({ mediaFolder }: StorageSettings, key: string): Promise<void> {
  for (const each of [key, thumbnailOf(key)]) await rm(join(mediaFolder, each), { force: true });
}

/** Removes what a server that was killed in mid-upload left behind. */
export async function removeScratchBefore(
  settings: StorageSettings,
  cutoff: Instant,
): Promise<void> {
  const folder = await incomingFolder(settings);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    if ((await stat(path)).mtimeMs < Date.parse(cutoff))
      await rm(path, { recursive: true, force: true });
  }
}
