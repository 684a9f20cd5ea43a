// Seeded random numbers. Every result is an integer, which an interpreter need not allocate.

const QUANTILE_COUNT = 64;
const FRACTION_BITS = 8;

/** Samples an inverse distribution function at evenly spaced probabilities, in fixed point. */
function listQuantiles(getQuantile) {
  return Array.from({ length: QUANTILE_COUNT }, (_, index) =>
    Math.round(getQuantile((index + 0.5) / QUANTILE_COUNT) * (1 << FRACTION_BITS)),
  );
}

const LOGISTIC_QUANTILES = listQuantiles((probability) =>
  Math.log(probability / (1 - probability)),
);

/** Returns a xorshift32 generator. Equal integer seeds give equal sequences. */
export function createRandom(seed) {
  let state = Math.imul(2 * seed + 1, 0x9e3779b1);

  /** Returns an integer in [0, `bound`). */
  function drawInteger(bound) {
    let bits = state;
    bits ^= bits << 13;
    bits ^= bits >>> 17;
    bits ^= bits << 5;
    state = bits;
    return (bits >>> 2) % bound;
  }

  /**
   * Returns logistic noise with scale `temperature`. Accepting a move when its cost change plus this
   * noise is negative is the heat-bath rule of simulated annealing.
   */
  function drawNoise(temperature) {
    return (LOGISTIC_QUANTILES[drawInteger(QUANTILE_COUNT)] * temperature) >> FRACTION_BITS;
  }

  /** Reorders `items` in place (Fisher–Yates). */
  function shuffleItems(items) {
    for (let index = items.length - 1; index > 0; index -= 1) {
      const otherIndex = drawInteger(index + 1);
      [items[index], items[otherIndex]] = [items[otherIndex], items[index]];
    }
  }

  return { drawInteger, drawNoise, shuffleItems };
}
