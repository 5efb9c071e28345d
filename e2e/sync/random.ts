import {createHash} from 'node:crypto';

/** A repeatable sequence of random choices. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function getFraction(): number {
    const digest = createHash('sha256')
      .update(`${seed}/${drawCount++}`)
      .digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are included. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('items must not be empty');
    }
    return item;
  }

  /** Picks a key with a probability in proportion to its value. */
  function pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return pickItem(keys.flatMap(key => Array<Key>(weights[key]).fill(key)));
  }

  return {getInteger, pickItem, pickWeighted};
}

export type Random = ReturnType<typeof createRandom>;
