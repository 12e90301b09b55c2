import { namedPerson } from '../accounts/profile.ts';
import { MILESTONES } from '../achievements/badge.ts';
import { BEST_KINDS } from '../achievements/record.ts';
import {
  choice,
  count,
  decimal,
  flag,
  type Infer,
  instant,
  record,
  requiredText,
  text,
  uuid,
} from '../contract/fields.ts';
import { exerciseFacts } from '../exercises/exercise.ts';
import { uploadKey } from '../media/key.ts';
import { aspectRatio } from '../media/limits.ts';
import { secondsBetween } from '../time/instant.ts';
import { setCount, volumeKg, type WorkoutLog } from '../workouts/log.ts';

export const REPORTS_TO_HIDE = 3;
export const postText = text(1000);

export const postForm = record({ text: postText });

const amount = decimal(0, Number.MAX_SAFE_INTEGER);

/** A copy of the few figures that the author chose to show. It leads to nothing else of theirs. */
const shared = record({
  workout: record({
    title: requiredText(100),
    seconds: amount,
    volumeKg: amount,
    sets: count,
  }).optional(),
  best: record({ ...exerciseFacts, kind: choice(BEST_KINDS), value: amount }).optional(),
  badgeId: choice(MILESTONES.map(({ id }) => id)).optional(),
});

export const postContent = {
  text: postText,
  imageKey: uploadKey.nullable(),
  aspectRatio: aspectRatio.nullable(),
  shared: shared.nullable(),
};

/** A comment is a post with a parent, so that both are liked, edited and reported alike. */
export const post = record({
  id: uuid,
  communityId: uuid,
  parentId: uuid.nullable(),
  author: namedPerson,
  ...postContent,
  createdAt: instant,
  edited: flag,
  pinned: flag,
  hidden: flag,
  likeCount: count,
  commentCount: count,
  /** Only the community's owner is told of any. */
  reportCount: count,
  liked: flag,
  reported: flag,
});

export type Post = Infer<typeof post>;
export type Shared = Infer<typeof shared>;

export function isBlank({
  text: words,
  imageKey,
  shared: figures,
}: Pick<Post, 'text' | 'imageKey'> & { shared: unknown }): boolean {
  return words.trim() === '' && imageKey === null && Object.keys(figures ?? {}).length === 0;
}

export function sharedWorkout(log: WorkoutLog): Shared {
  const seconds = secondsBetween(log.startedAt, log.endedAt);
  return { workout: { title: log.title, seconds, volumeKg: volumeKg(log), sets: setCount(log) } };
}
