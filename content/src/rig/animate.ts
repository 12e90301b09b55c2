import { range, xor } from 'es-toolkit';
import type { Motion } from './motion.ts';
import { otherSide, poseBetween, STANDING } from './pose.ts';
import { type Skeleton, skeletonOf } from './skeleton.ts';
import { type HeldPose, solved } from './solve.ts';
import { cos } from './vector.ts';

export const FRAMES_PER_SECOND = 24;

const USUAL_SECONDS = 1.3;
const TURN_FRAMES = 3;
const HOLD_FRAMES = 60;

export interface Animation {
  /** One loop. A frame that is shown twice is the same object, so that it is drawn once. */
  frames: Skeleton[];
  start: Skeleton;
  end: Skeleton;
  poster: Skeleton;
}

function eased(share: number): number {
  return (1 - cos(180 * share)) / 2;
}

function keyPoses({ keys }: Motion): HeldPose[] {
  let pose: HeldPose = { ...STANDING, hold: {} };
  return keys.map((key) => (pose = solved({ ...pose, ...key })));
}

/** `position` counts keys. Holds apply between two keys that both have them. */
function poseAt(keys: HeldPose[], position: number): HeldPose {
  const [from, to] = keys.slice(Math.floor(position));
  if (!from) throw new Error('A motion needs a key');
  if (!to || position % 1 === 0) return from;
  const pose = poseBetween(from, to, position % 1);
  return xor(Object.keys(from.hold), Object.keys(to.hold)).length === 0 ? solved(pose) : pose;
}

function outAndBack(poses: HeldPose[], stayFrames: number): Skeleton[] {
  const out = poses.map(skeletonOf);
  const stay = (frames: number, at: Skeleton[]): Skeleton[] => range(frames).flatMap(() => at);
  return [
    ...out,
    ...stay(stayFrames, out.slice(-1)),
    ...out.toReversed(),
    ...stay(TURN_FRAMES, out.slice(0, 1)),
  ];
}

function framesOf(keys: HeldPose[], motion: Motion): Skeleton[] {
  const { play = 'repeat', alternate, seconds = USUAL_SECONDS } = motion;
  const count = Math.round(seconds * FRAMES_PER_SECOND);
  if (play === 'repeat' || play === 'hold') {
    const out = range(count + 1).map((frame) =>
      poseAt(keys, eased(frame / count) * (keys.length - 1)),
    );
    return (alternate ? [out, out.map(otherSide)] : [out]).flatMap((poses) =>
      outAndBack(poses, play === 'hold' ? HOLD_FRAMES : TURN_FRAMES),
    );
  }
  const round = [...keys, ...keys.slice(0, 1).map((key) => (alternate ? otherSide(key) : key))];
  const poses = range(count).map((frame) => {
    const position = (frame * keys.length) / count;
    return poseAt(round, play === 'flow' ? position : Math.floor(position) + eased(position % 1));
  });
  return (alternate ? [...poses, ...poses.map(otherSide)] : poses).map(skeletonOf);
}

export function animate(motion: Motion): Animation {
  const keys = keyPoses(motion);
  const at = (share: number): Skeleton => skeletonOf(poseAt(keys, share * (keys.length - 1)));
  return {
    frames: framesOf(keys, motion),
    start: at(0),
    end: at(1),
    poster: at(motion.poster ?? 1),
  };
}
