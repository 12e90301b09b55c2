import { crc32 } from 'node:zlib';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  chance(probability: number): boolean;
  /** Both ends included. */
  integer(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item | undefined;
}

/** The same seed always gives the same draws. */
export function seededRandom(seed: string | number): Random {
  const generator = mersenne(crc32(String(seed)));
  const integer = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    integer,
    chance: (probability) => uniformFloat64(generator) < probability,
    pick: (items) => items[integer(0, Math.max(0, items.length - 1))],
  };
}
