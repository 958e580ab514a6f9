/** A seeded Lehmer generator of values from 0 to 1, so that every simulated drive is repeatable. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 1) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
