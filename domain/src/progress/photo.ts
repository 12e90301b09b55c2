import { choice, day, type Infer, integer, record, rowId } from '../contract/fields.ts';
import { uploadKey } from '../media/key.ts';
import { MAX_IMAGE_SIDE } from '../media/limits.ts';
import { defineEntity } from '../sync/entity.ts';

export const POSES = ['front', 'side', 'back'] as const;
export const pose = choice(POSES);

const side = integer(1, MAX_IMAGE_SIDE);

const schema = record({
  id: rowId,
  date: day,
  pose,
  storageKey: uploadKey,
  width: side,
  height: side,
});

export type ProgressPhoto = Infer<typeof schema>;
export type PhotoDetails = Pick<ProgressPhoto, 'date' | 'pose'>;

export const progressPhotos = defineEntity({
  schema,
  scopes: ['client'],
  writes: { by: ['owner'], create: 'append', edit: ['date', 'pose'], delete: true },
  shelf: { kind: 'history', field: 'date' },
  media: ['storageKey'],
});
