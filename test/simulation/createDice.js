import { hash } from 'node:crypto';

/** The same rolls every time for the same seed. */
export function createDice(seed) {
  let rolls = 0;
  const below = (sides) => hash('sha1', `${seed} ${(rolls += 1)}`, 'buffer').readUInt32BE() % sides;
  return {
    below,
    oneIn: (sides) => below(sides) === 0,
    pick: (items) => items[below(items.length)],
  };
}
