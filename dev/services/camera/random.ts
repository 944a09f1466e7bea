// The Park–Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  getUniform(min: number, max: number): number;
  /** Approximately normal, with a mean of 0. */
  getNormal(standardDeviation: number): number;
}

export function createSeed(): number {
  return 1 + Math.floor(Math.random() * (MODULUS - 1));
}

/** The same `seed` gives the same sequence, so switching the torch redraws the same wall. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUniform(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getUniform,
    getNormal: standardDeviation =>
      (getUniform(-1, 1) + getUniform(-1, 1) + getUniform(-1, 1)) * standardDeviation,
  };
}
