import { hash } from 'node:crypto';

/** Produces the same sequence on every run, so screenshots and tests see the same data. */
export class SeededRandom {
  private callCount = 0;

  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  nextFraction(): number {
    this.callCount += 1;
    return hash('sha256', String(this.callCount), 'buffer').readUInt32BE() / 2 ** 32;
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items is empty');
    }
    return item;
  }
}
