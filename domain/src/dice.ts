import { derivedId } from './ids';

export interface Dice {
  chance(probability: number): boolean;
  /** A whole number, both ends included. */
  between(least: number, most: number): number;
  pick<T>(items: readonly T[]): T;
  id(): string;
}

const MODULUS = 2 ** 31 - 1;

/** The same seed gives the same rolls and the same ids. */
export function createDice(seed: number): Dice {
  let state = (seed % (MODULUS - 1)) + 1;
  let ids = 0;
  const roll = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (least: number, most: number): number => least + Math.floor(roll() * (most - least + 1));
  return {
    between,
    chance: (probability) => roll() < probability,
    pick: (items) => items[between(0, items.length - 1)]!,
    id: () => derivedId('sample', String(seed), String(ids++)),
  };
}
