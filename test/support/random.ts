const LEHMER_MODULUS = 2_147_483_647;
const LEHMER_MULTIPLIER = 48_271;

/** Seeded draws for simulations. */
export function createRandom(seed) {
  let state = seed;

  /** A value in [0, 1). */
  function drawUniform() {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  }

  function drawExponential(mean) {
    return -mean * Math.log(1 - drawUniform());
  }

  function drawPoisson(mean) {
    let count = 0;
    for (let time = drawExponential(1); time < mean; time += drawExponential(1)) count += 1;
    return count;
  }

  return { drawUniform, drawExponential, drawPoisson };
}
