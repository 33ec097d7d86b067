import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";
import { stableId } from "../../values/index.js";

// The generator's first outputs follow its seed closely, so near seeds would give near figures.
const WARM_UP_DRAWS = 4;

/** A source of choices that are the same for the same seed, on any device. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(Number.parseInt(stableId("random", seed).slice(0, 8), 16) | 0);
  for (let draw = 0; draw < WARM_UP_DRAWS; draw += 1) generator.unsafeNext();

  /** Both ends included. */
  const integer = (min, max) => unsafeUniformIntDistribution(min, max, generator);

  function sample(items, count) {
    const pool = [...items];
    return Array.from({ length: Math.min(count, pool.length) }, () => pool.splice(integer(0, pool.length - 1), 1)[0]);
  }

  return {
    integer,
    /** Up to `count` different items, in random order. */
    sample,
    pick: (items) => items[integer(0, items.length - 1)],
    chance: (percent) => integer(1, 100) <= percent,
    digits: (count) => Array.from({ length: count }, () => integer(0, 9)).join(""),
    /** Paise for a whole number of rupees from `min` to `max`, in steps of `step` rupees. */
    rupees: (min, max, step = 1) => (min + step * integer(0, Math.floor((max - min) / step))) * 100,
    /** An id that depends on the seed and the parts, and not on earlier draws. */
    id: (...parts) => stableId(seed, ...parts),
  };
}
