import { randomInt, randomLcg, randomUniform } from 'd3-random';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const source = randomLcg(seed);
  const getNumber = (min, max) => randomUniform.source(source)(min, max)();
  const getInteger = (min, max) => randomInt.source(source)(min, max + 1)();
  return {
    getNumber,
    getInteger,
    getBoolean: probability => source() < probability,
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
