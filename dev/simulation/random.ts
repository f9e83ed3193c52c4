import { v4 } from 'uuid';

import { createRandom } from '../demo/random';

/** The only source of chance in a simulation, so that a failing seed repeats. */
export class SeededRandom {
  private readonly getNext: () => number;

  constructor(seed: number) {
    this.getNext = createRandom(seed);
  }

  /** Returns an integer from 0 up to, but not including, `limit`. */
  pickInteger(limit: number): number {
    return Math.floor(this.getNext() * limit);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  createId(): string {
    return v4({ random: Uint8Array.from({ length: 16 }, () => this.pickInteger(256)) });
  }
}
