import { createHash } from 'node:crypto';

import { cycle } from '../../scripts/assets/pen';

export interface Chance {
  between(low: number, high: number): number;
  happens(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** Repeatable randomness: the same seed always gives the same picture or the same history. */
export function chanceFrom(seed: string): Chance {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  const next = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    happens: (probability) => next() < probability,
    pick: (items) => cycle(items, Math.floor(next() * items.length)),
  };
}
