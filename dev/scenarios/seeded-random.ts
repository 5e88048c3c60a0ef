/** Returns a repeatable generator of numbers from 0 up to 1 (the Park–Miller generator). */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1
  let state = seed % modulus || 1
  return () => {
    state = state * 48271 % modulus
    return state / modulus
  }
}
