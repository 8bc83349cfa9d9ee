import {mersenne, unsafeUniformIntDistribution} from 'pure-rand';

/** Chance that repeats: one seed always gives the same throws. */
export interface Dice {
  /** Both ends included. */
  whole(min: number, max: number): number;
  between(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

const STEPS = 1_000_000;

export function diceOf(seed: number): Dice {
  const generator = mersenne(seed);
  const whole = (min: number, max: number): number => unsafeUniformIntDistribution(min, max, generator);
  return {
    whole,
    between: (min, max) => min + ((max - min) * whole(0, STEPS)) / STEPS,
    pick: <Item>(items: readonly Item[]) => items[whole(0, items.length - 1)] as Item,
  };
}
