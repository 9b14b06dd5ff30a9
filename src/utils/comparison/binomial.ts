/**
 * Returns P(X ≤ successCount) for X ~ Binomial(trialCount, probability), with 0 < probability < 1.
 * Terms are advanced in log space because (1 − p)ⁿ underflows from about 1,000 trials.
 */
export function computeBinomialCdf(
  successCount: number,
  trialCount: number,
  probability: number,
): number {
  const logOdds = Math.log(probability) - Math.log1p(-probability);
  let logTerm = trialCount * Math.log1p(-probability);
  let sum = 0;
  for (let index = 0; index <= successCount; index += 1) {
    sum += Math.exp(logTerm);
    logTerm += Math.log((trialCount - index) / (index + 1)) + logOdds;
  }
  return Math.min(sum, 1);
}
