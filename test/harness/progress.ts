import { randomUUID } from 'node:crypto';
import type { Client } from '@coached/client/client';
import { addPhoto } from '@coached/client/progress/progress';
import { newKey } from '@coached/domain/media/key';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { plainImage, upload } from './media.ts';
import type { Host, TestPerson } from './people.ts';

export function samplePhoto(person: TestPerson, rest: Partial<ProgressPhoto> = {}): ProgressPhoto {
  const storageKey = newKey(person.userId, randomUUID());
  return {
    id: randomUUID(),
    date: person.today(),
    pose: 'front',
    storageKey,
    width: 600,
    height: 800,
    ...rest,
  };
}

export async function savePhoto(
  server: Host,
  person: TestPerson,
  rest: Partial<ProgressPhoto> = {},
) {
  const storageKey = await upload(server, person, await plainImage().toBuffer());
  const photo = samplePhoto(person, { storageKey, ...rest });
  await person.write(person.scope, createRow('progressPhotos', photo));
  return photo;
}

/** Adds a photo as the app does, and gives its file's key. */
export async function takePhoto(device: Client, date: Day) {
  const uri = `data:image/jpeg;base64,${(await plainImage().toBuffer()).toString('base64')}`;
  await addPhoto(device, { uri, width: 600, height: 800 }, { date, pose: 'side' });
  return device
    .rows(clientScope(device.userId), 'progressPhotos')
    .find(({ pose }) => pose === 'side')?.storageKey;
}
