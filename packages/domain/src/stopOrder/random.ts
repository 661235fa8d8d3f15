const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Park-Miller generator of numbers between 0 and 1, exclusive. `seed` is at least 1. */
export function createRandom(seed: number): () => number {
  let state = seed;

  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
