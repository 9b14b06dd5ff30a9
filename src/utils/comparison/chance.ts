import type { Comparison } from './comparison';

const SIGNIFICANCE_LEVEL = 0.025;
const PERMUTATION_COUNT = 2000;
/** Fixed, so that the same data always gives the same p-value. */
const RANDOM_SEED = 20_260_615;

/**
 * A one-sided permutation test. Returns the share of random subsets of both groups, each of
 * `sample.length` values, whose sum is at most the sum of `sample`.
 */
export function estimateLowerTailProbability(sample: number[], others: number[]): number {
  const values = [...sample, ...others];
  const observedSum = sample.reduce((sum, value) => sum + value, 0);
  let randomState = RANDOM_SEED;
  let extremeCount = 0;

  for (let permutation = 0; permutation < PERMUTATION_COUNT; permutation += 1) {
    let sum = 0;
    // A Fisher–Yates shuffle of the first `sample.length` positions.
    for (let index = 0; index < sample.length; index += 1) {
      // Xorshift32, written in line because a call per draw would cost more than the draw.
      randomState ^= randomState << 13;
      randomState ^= randomState >>> 17;
      randomState ^= randomState << 5;
      const swapIndex = index + ((randomState >>> 1) % (values.length - index));
      const value = values[swapIndex]!;
      values[swapIndex] = values[index]!;
      values[index] = value;
      sum += value;
    }
    if (sum <= observedSum) extremeCount += 1;
  }
  return extremeCount / PERMUTATION_COUNT;
}

export interface DailyComparison extends Comparison {
  /** Unscaled, one entry per 24 hours of the before window and then of the after window. */
  dailyMinutes: number[];
}

/** Whether daily minutes moved in the direction of the change further than chance explains. */
export function isChangeSignificant(comparison: DailyComparison): boolean {
  const { dailyMinutes, windowDays, historyDays, elapsedDays, minutes } = comparison;
  if (!minutes.changePercent) return false;
  const before = dailyMinutes.slice(windowDays - historyDays, windowDays);
  const after = dailyMinutes.slice(windowDays, windowDays + elapsedDays);
  const probability =
    minutes.changePercent < 0
      ? estimateLowerTailProbability(after, before)
      : estimateLowerTailProbability(before, after);
  return probability <= SIGNIFICANCE_LEVEL;
}
