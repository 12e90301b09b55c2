import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clipOf } from '../clips/clip.ts';
import { exercises } from '../exercises/exercises.ts';
import { animate } from '../rig/animate.ts';
import { reach } from '../rig/limbs.ts';
import type { Key } from '../rig/motion.ts';
import { formFaults } from './faults.ts';

/** The faults of an exercise whose last key is changed. */
function faultsWith(id: string, change: Key) {
  const clip = clipOf(exercises.filter((each) => each.id === id)[0]);
  const { keys } = clip.motion;
  const motion = { ...clip.motion, keys: keys.with(-1, { ...keys.at(-1), ...change }) };
  return formFaults({ ...clip, motion, animation: animate(motion) }).join('\n');
}

test('a sound squat passes, and a shallow or round-backed one does not', () => {
  assert.equal(faultsWith('back-squat', {}), '');
  assert.match(faultsWith('back-squat', { hold: { knee: 90, chestX: 0.095 } }), /hipOverKnee/);
  assert.match(faultsWith('back-squat', { bend: 25 }), /spine/);
});

test('a sagging push-up, a bar through the chest and feet out of reach are caught', () => {
  assert.match(faultsWith('push-up', { hold: { knee: 2, sag: 0.12, elbow: 100 } }), /bodyLine/);
  assert.match(faultsWith('bench-press', { arms: reach([0.13, 0.1, 0.22], [-1, 0, 1]) }), /barGap/);
  assert.match(faultsWith('split-squat', { y: 1.1 }), /from a hand or foot to its place/);
});
