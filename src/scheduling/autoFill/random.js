const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator. Equal integer seeds give equal sequences. */
export function createRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** Returns an integer in [0, `bound`). */
  function drawInteger(bound) {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  }

  function drawItem(items) {
    return items[drawInteger(items.length)];
  }

  /** Returns a copy of `items` in random order. */
  function shuffleItems(items) {
    const shuffled = [];
    items.forEach((item, index) => shuffled.splice(drawInteger(index + 1), 0, item));
    return shuffled;
  }

  return { drawInteger, drawItem, shuffleItems };
}
