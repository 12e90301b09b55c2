import { isPlainObject, mapValues } from 'es-toolkit';

function mixUnknown(from: unknown, to: unknown, share: number): unknown {
  if (typeof from === 'number' && typeof to === 'number') return from + (to - from) * share;
  if (Array.isArray(from) && Array.isArray(to)) {
    return from.map((each, index) => mixUnknown(each, to[index], share));
  }
  if (isPlainObject(from) && isPlainObject(to)) {
    return mapValues(from, (each, key) => mixUnknown(each, to[key], share));
  }
  return share < 0.5 ? from : to;
}

/** Part of the way between two values of one shape. What is not a number changes halfway. */
export function mix<Value>(from: Value, to: Value, share: number): Value {
  // Only numbers change, so the shape is kept.
  return mixUnknown(from, to, share) as Value;
}

/** A limb on its way between two kinds of pose, which have no numbers in common. */
export interface Blend<Limb> {
  kind: 'blend';
  from: Limb;
  to: Limb;
  share: number;
}

export function mixLimbs<Limb extends { kind: string }>(
  from: Limb,
  to: Limb,
  share: number,
): Limb | Blend<Limb> {
  return from.kind === to.kind ? mix(from, to, share) : { kind: 'blend', from, to, share };
}
