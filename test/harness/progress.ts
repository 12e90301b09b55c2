import { randomUUID } from 'node:crypto';
import { newKey } from '@coached/domain/media/key';
import type { ProgressPhoto } from '@coached/domain/progress/photo';
import { createRow } from '@coached/domain/sync/change';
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
