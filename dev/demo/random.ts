/** Returns a generator of numbers from 0 up to 1 that repeats for the same `seed`. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.imul(seed + 1, 0x9e3779b1) >>> 0) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
