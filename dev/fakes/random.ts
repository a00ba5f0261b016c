/** A xorshift generator of signed 32-bit integers. Equal seeds give equal sequences. */
export function createRandomGenerator(seed: number): () => number {
  let value = Math.imul(seed + 1, 0x9e3779b1) || 1;
  return () => {
    value ^= value << 13;
    value ^= value >>> 17;
    value ^= value << 5;
    return value;
  };
}
