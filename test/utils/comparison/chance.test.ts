import { estimateLowerTailProbability, isChangeSignificant } from '@/utils/comparison/chance';

import { createComparison } from '../../support/comparisons';
import { createRandom } from '../../support/random';

const HISTORY_COUNT = 400;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** `before` fills the window. `after` holds the whole days since the fix. */
function judgeDays(before, after, historyDays = before.length) {
  const comparison = createComparison({
    windowDays: before.length,
    elapsedDays: after.length,
    historyDays,
    beforeCount: 1,
    afterCount: 1,
    beforeMinutes: sumValues(before),
    afterMinutes: sumValues(after),
  });
  const pendingDays = new Array(before.length - after.length).fill(0);
  return isChangeSignificant({
    ...comparison,
    dailyMinutes: [...before, ...after, ...pendingDays],
  });
}

/** The share of all subsets of `size` values whose sum is at most `maxSum`. */
function computeExactProbability(values, size, maxSum) {
  const subsets = Array.from({ length: 2 ** values.length }, (_, mask) =>
    values.filter((_value, index) => mask & (1 << index)),
  ).filter((subset) => subset.length === size);
  return subsets.filter((subset) => sumValues(subset) <= maxSum).length / subsets.length;
}

it.each([
  [
    [0, 0],
    [12, 9, 15, 0, 0, 20, 7],
  ],
  [
    [3, 0, 8, 0, 5],
    [12, 9, 15, 0, 4, 20, 7],
  ],
  [
    [30, 10, 25, 0, 5, 18],
    [12, 9, 15],
  ],
])('estimates the exact probability of %j against %j', (sample, others) => {
  const expected = computeExactProbability(
    [...sample, ...others],
    sample.length,
    sumValues(sample),
  );
  expect(Math.abs(estimateLowerTailProbability(sample, others) - expected)).toBeLessThan(0.02);
});

it('gives the same probability for the same data', () => {
  const estimateProbability = () => estimateLowerTailProbability([3, 0, 8, 5], [12, 9, 0, 4, 20]);
  expect(estimateProbability()).toBe(estimateProbability());
});

it('finds a rise as well as a fall', () => {
  expect(judgeDays([0, 5, 0, 0, 5, 0, 0], [20, 15, 25, 10, 30, 20, 15])).toBe(true);
});

it('leaves out the days before the first occurrence', () => {
  expect(judgeDays([0, 0, 0, 0, 0, 0, 20], [20, 20, 20, 20, 20, 20, 20], 1)).toBe(false);
});

it('leaves out the days that have not elapsed', () => {
  expect(judgeDays([20, 20, 20, 20, 20, 20, 20], [0])).toBe(false);
});

describe('on simulated histories', () => {
  /** Returns the share of histories called unlikely to be chance. */
  function simulateShare(drawHistory) {
    const random = createRandom(2027);
    const drawDay = (count, meanMinutes = 10) =>
      sumValues(
        Array.from({ length: count }, () => Math.ceil(meanMinutes * (0.5 + random.drawUniform()))),
      );
    const verdicts = Array.from({ length: HISTORY_COUNT }, () =>
      judgeDays(...drawHistory({ ...random, drawDay })),
    );
    return verdicts.filter(Boolean).length / HISTORY_COUNT;
  }

  const drawFortnight = (drawMinutes) => Array.from({ length: 14 }, drawMinutes);

  it.each([
    [
      '1.5 events a day',
      ({ drawDay, drawPoisson }) =>
        [0, 1].map(() => drawFortnight(() => drawDay(drawPoisson(1.5)))),
    ],
    [
      '5 events on a random 30% of days',
      ({ drawDay, drawUniform }) =>
        [0, 1].map(() => drawFortnight(() => drawDay(drawUniform() < 0.3 ? 5 : 0))),
    ],
    [
      '3 events a workday, and a Friday fix read on Sunday',
      ({ drawDay, drawPoisson }) => [
        [0, 0, 3, 3, 3, 3, 3].map((mean) => drawDay(drawPoisson(mean))),
        [0, 0],
      ],
    ],
  ])('reports at most 8%% of unchanged histories with %s', (_case, drawHistory) => {
    expect(simulateShare(drawHistory)).toBeLessThanOrEqual(0.08);
  });

  it.each([
    ['as many events, 63% shorter', 1.5, 7],
    ['70% fewer events', 0.45, 19],
  ])('finds at least 65%% of changes to %s', (_case, afterRate, afterMinutes) => {
    const share = simulateShare(({ drawDay, drawPoisson }) => [
      drawFortnight(() => drawDay(drawPoisson(1.5), 19)),
      drawFortnight(() => drawDay(drawPoisson(afterRate), afterMinutes)),
    ]);
    expect(share).toBeGreaterThanOrEqual(0.65);
  });
});
