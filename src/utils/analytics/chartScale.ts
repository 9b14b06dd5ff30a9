const INTERVAL_COUNT = 3;
const MINUTE_STEPS = [1, 2, 5, 10, 15, 20, 30];
const HOUR_MULTIPLIERS = [1, 2, 3, 4, 5, 8];

function findRoundStep(minStep: number): number {
  const minuteStep = MINUTE_STEPS.find((step) => step >= minStep);
  if (minuteStep) return minuteStep;
  for (let unit = 60; ; unit *= 10) {
    const multiplier = HOUR_MULTIPLIERS.find((candidate) => candidate * unit >= minStep);
    if (multiplier) return multiplier * unit;
  }
}

/** Returns round axis values in minutes, ascending from 0 to at least `maxMinutes`. */
export function computeAxisTicks(maxMinutes: number): number[] {
  const step = findRoundStep(maxMinutes / INTERVAL_COUNT);
  const intervalCount = Math.max(1, Math.ceil(maxMinutes / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Returns the horizontal position of a bucket from 0 to 1. A single bucket is centered. */
export function getBucketPosition(index: number, bucketCount: number): number {
  return bucketCount === 1 ? 0.5 : index / (bucketCount - 1);
}

/** Whole percent, rounded up, so that only 0 gives an empty bar. */
export function computeBarPercent(value: number, maxValue: number): number {
  return value === 0 ? 0 : Math.ceil((100 * value) / maxValue);
}
