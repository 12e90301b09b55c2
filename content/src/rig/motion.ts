import type { Form } from '../form/measures.ts';
import type { Gear } from '../gear/gear.ts';
import type { HeldPose } from './solve.ts';

/** What differs from the key before, or for the first key from standing. */
export type Key = Partial<HeldPose>;

export interface Motion {
  /** The camera: degrees round from the front towards the figure's right, and above level. */
  view: readonly [azimuth: number, elevation: number];
  keys: Key[];
  /**
   * `repeat` (the default) goes through the keys and back; `hold` does so with a long stay at the
   * last. `steps` goes round, easing into each key, and `flow` goes round at a steady pace.
   */
  play?: 'repeat' | 'hold' | 'steps' | 'flow';
  /** The same again on the other side. */
  alternate?: true;
  /** For one pass through the keys. */
  seconds?: number;
  /** How far through the keys the poster is taken, from 0 to 1. By default, at the last. */
  poster?: number;
  gear?: Gear[];
  mat?: true;
  form?: Form;
}
