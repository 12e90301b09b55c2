import { range } from 'es-toolkit';
import { BONES } from '../rig/bones.ts';
import { type Frame, pointIn } from '../rig/frame.ts';
import { type Side, type Skeleton, spineAt } from '../rig/skeleton.ts';
import { cos, distance, sin, type Vector } from '../rig/vector.ts';
import { type Profile, sectionAt, taper } from './profile.ts';
import { type BodyPart, capsule, flesh, ring, SMOOTH, type Solid } from './solid.ts';

/** Along the torso is metres above the hips; along a limb, the share of its bone. */
const PROFILES: Record<Exclude<BodyPart, 'head'>, Profile> = {
  torso: [
    [-0.095, 0.02, 0.03, -0.01],
    [-0.078, 0.058, 0.08, -0.011],
    [-0.045, 0.086, 0.13, -0.011],
    [0.01, 0.1, 0.16, -0.009],
    [0.09, 0.097, 0.152, -0.002],
    [0.19, 0.09, 0.132, 0.008],
    [0.3, 0.108, 0.155, 0.008],
    [0.4, 0.12, 0.176, 0.008],
    [0.48, 0.102, 0.18, 0],
    [0.535, 0.07, 0.15, -0.01],
    [0.57, 0.052, 0.075, -0.01],
    [0.595, 0.035, 0.04, -0.005],
  ],
  thigh: [
    [0, 0.086, 0.078, -0.006],
    [0.3, 0.087, 0.079, 0.004],
    [0.65, 0.072, 0.066, 0.006],
    [0.9, 0.054, 0.052, 0.001],
    [1, 0.051, 0.05, 0],
  ],
  shin: [
    [0, 0.05, 0.049, 0],
    [0.1, 0.049, 0.048, -0.002],
    [0.32, 0.058, 0.053, -0.012],
    [0.7, 0.037, 0.035, -0.004],
    [1, 0.031, 0.028, 0],
  ],
  upperArm: [
    [0, 0.06, 0.06, 0],
    [0.2, 0.058, 0.058, 0],
    [0.42, 0.052, 0.046, 0],
    [0.65, 0.051, 0.043, 0.001],
    [1, 0.037, 0.037, 0],
  ],
  forearm: [
    [0, 0.037, 0.037, 0],
    [0.25, 0.044, 0.042, 0],
    [0.7, 0.03, 0.029, 0],
    [1, 0.024, 0.024, 0],
  ],
};

const SHOE: Profile = [
  [0, 0.037, 0.036, 0],
  [0.35, 0.046, 0.04, 0.012],
  [1, 0.025, 0.047, 0],
];
const FINGERS = [-0.03, -0.01, 0.01, 0.03];

function feature(frame: Frame, from: Vector, to: Vector, profile: Profile): Solid {
  return capsule(pointIn(frame, from), pointIn(frame, to), profile, 'body', frame.front);
}

function torso({ pose }: Skeleton): Solid {
  const rings = range(37).map((index) => {
    const height = -0.095 + (0.69 * index) / 36;
    const [depth, width, forward] = sectionAt(PROFILES.torso, height);
    const open = index === 0 ? 0.01 : 1;
    return ring(spineAt(pose, height), [forward, 0, 0], depth * open, width * open, height);
  });
  return { rings, outline: SMOOTH, material: 'body', part: 'torso' };
}

/** The nose and ears show which way the figure looks. */
function headAndNeck({ head, chest }: Skeleton): Solid[] {
  const rings = range(19).map((index) => {
    const angle = 0.1 + index * 9.99;
    const jaw = Math.max(0, cos(angle));
    const size = sin(angle) ** 0.85;
    const offset: Vector = [0.04 * jaw ** 2, -0.115 * cos(angle), 0];
    return ring(head, offset, 0.097 * size * (1 - 0.2 * jaw), 0.078 * size * (1 - 0.13 * jaw));
  });
  return [
    { rings, outline: SMOOTH, material: 'body', part: 'head' },
    capsule(
      pointIn(chest, [-0.008, 0.03, 0]),
      pointIn(head, [-0.018, -0.04, 0]),
      taper(0.051, 0.052, 0.046, 0.045),
      'body',
      head.front,
    ),
    feature(head, [0.088, 0.004, 0], [0.097, -0.03, 0], taper(0.007, 0.007, 0.013, 0.013)),
    ...[-1, 1].map((side) =>
      feature(head, [-0.008, 0, side * 0.076], [-0.002, -0.028, side * 0.072], taper(0.013, 0.008)),
    ),
  ];
}

function openHand(wrist: Frame): Solid[] {
  return [
    feature(wrist, [0, 0, 0], [0, 0.075, 0], taper(0.022, 0.026, 0.015, 0.043)),
    feature(wrist, [0, 0.02, 0.015], [0, 0.08, 0.07], taper(0.014, 0.014, 0.009, 0.009)),
    ...FINGERS.map((z) =>
      feature(wrist, [0, 0.075, z], [0, 0.16 - Math.abs(z) / 2, z * 1.3], taper(0.01)),
    ),
  ];
}

function fist(wrist: Frame): Solid[] {
  const { wristToGrip } = BONES;
  return [
    feature(wrist, [0, 0, 0], [0, wristToGrip - 0.008, 0], taper(0.022, 0.025, 0.026, 0.042)),
    feature(wrist, [0, wristToGrip, -0.016], [0, wristToGrip, 0.016], taper(0.033)),
  ];
}

function limbs(
  { hip, knee, ankle, ball, shoulder, elbow, wrist, grip }: Side,
  openHands: boolean,
): Solid[] {
  const limb = (bone: Frame, part: Exclude<BodyPart, 'head' | 'torso'>): Solid => ({
    ...flesh(bone, BONES[part], PROFILES[part], 'body'),
    part,
  });
  const isPressedFlat = distance(wrist.at, grip.at) < BONES.wristToGrip / 2;
  return [
    limb(hip, 'thigh'),
    limb(knee, 'shin'),
    limb(shoulder, 'upperArm'),
    limb(elbow, 'forearm'),
    capsule(pointIn(ankle, [-0.028, -0.038, 0]), ball.at, SHOE, 'dark', ankle.up),
    capsule(
      ball.at,
      pointIn(ball, [0.05, 0, 0]),
      taper(0.025, 0.047, 0.021, 0.038),
      'dark',
      ball.up,
    ),
    ...(openHands || isPressedFlat ? openHand(wrist) : fist(wrist)),
  ];
}

export function bodySolids(skeleton: Skeleton): Solid[] {
  const { right, left, pose } = skeleton;
  return [
    torso(skeleton),
    ...headAndNeck(skeleton),
    ...limbs(right, pose.openHands),
    ...limbs(left, pose.openHands),
  ];
}
