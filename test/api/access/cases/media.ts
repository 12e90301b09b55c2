import { randomUUID } from 'node:crypto';
import { newKey, thumbnailOf } from '@coached/domain/media/key';
import { beginDownload, beginUpload } from '@coached/domain/media/routes';
import { savePhoto } from '../../../harness/progress.ts';
import type { AccessCase } from '../case.ts';

export const cases: AccessCase[] = [
  {
    route: beginUpload,
    allowed: ['owner'],
    input: ({ owner }) => ({ key: newKey(owner.userId, randomUUID()), kind: 'image', bytes: 100 }),
  },
  {
    route: beginDownload,
    allowed: ['owner', 'coach'],
    input: async ({ server, owner }) => ({ key: (await savePhoto(server, owner)).storageKey }),
  },
  {
    route: beginDownload,
    allowed: ['owner', 'coach'],
    input: async ({ server, owner }) => ({
      key: thumbnailOf((await savePhoto(server, owner)).storageKey),
    }),
  },
];
