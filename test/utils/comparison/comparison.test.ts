import { computeBinomialCdf } from '@/utils/comparison/binomial';
import { compareWindows, selectDefaultWindow } from '@/utils/comparison/comparison';
import { describeChance, describeFinding } from '@/utils/comparison/comparisonText';

import { getDaysAgo, NOW } from '../../support/factories';

/** Compares 7-day windows of occurrences that last 10 minutes each. */
function compareCounts(beforeCount, afterCount, elapsedDays = 7) {
  const dayTotals = [beforeCount, afterCount].map((count, index) => ({
    dayIndex: 7 * index,
    count,
    minutes: 10 * count,
  }));
  return compareWindows({ anchor: getDaysAgo(elapsedDays), now: NOW, windowDays: 7, dayTotals });
}

/** P(X ≤ successCount) for p = 1 / denominator, in exact integer arithmetic. */
function computeExactCdf(successCount, trialCount, denominator) {
  const [trials, failureWeight] = [BigInt(trialCount), BigInt(denominator - 1)];
  let term = failureWeight ** trials;
  let sum = 0n;
  for (let index = 0n; index <= successCount; index += 1n) {
    sum += term;
    term = (term * (trials - index)) / ((index + 1n) * failureWeight);
  }
  return Number((sum * 10n ** 15n) / BigInt(denominator) ** trials) / 1e15;
}

it.each([
  [3, 17, 2],
  [2430, 5000, 2],
  [2500, 5000, 2],
  [1600, 8200, 5],
])('computes the binomial tail of %d in %d trials', (successCount, trialCount, denominator) => {
  const expected = computeExactCdf(successCount, trialCount, denominator);
  expect(computeBinomialCdf(successCount, trialCount, 1 / denominator)).toBeCloseTo(expected, 9);
});

it.each([
  [14, 3, 7, 'A drop in events this large is unlikely to be chance.'],
  [4, 1, 7, 'This could still be chance.'],
  [3, 14, 7, 'A rise in events this large is unlikely to be chance.'],
  [14, 3, 2, 'This could still be chance.'],
  [14, 12, 2, 'A rise in events this large is unlikely to be chance.'],
  [14, 3, 90, 'A drop in events this large is unlikely to be chance.'],
  [5000, 4900, 7, 'This could still be chance.'],
  [5000, 4700, 7, 'A drop in events this large is unlikely to be chance.'],
])(
  'judges %d then %d occurrences after %d days',
  (beforeCount, afterCount, elapsedDays, expected) => {
    expect(describeChance(compareCounts(beforeCount, afterCount, elapsedDays))).toBe(expected);
  },
);

it.each([
  [
    4,
    1,
    7,
    {
      verdict: 'better',
      headline: '75% less time lost',
      detail: '30 min less than in the 7 days before the fix',
    },
  ],
  [5, 6, 7, { verdict: 'worse', headline: '20% more time lost' }],
  [3, 3, 7, { verdict: 'neutral', headline: 'No change in time lost' }],
  [4, 0, 0.99, { verdict: 'neutral', headline: 'Too early to tell' }],
  [0, 2, 7, { verdict: 'neutral', headline: 'Nothing to compare with' }],
  [
    4,
    1,
    3.5,
    { verdict: 'better', detail: '10 min less than at the pace of the 7 days before the fix' },
  ],
])(
  'states the finding for %d then %d occurrences after %d days',
  (beforeCount, afterCount, elapsedDays, expected) => {
    expect(describeFinding(compareCounts(beforeCount, afterCount, elapsedDays))).toMatchObject(
      expected,
    );
  },
);

it.each([
  [8, 7, -13],
  [8, 9, 13],
  [1000, 999, 0],
])('rounds the change from %d to %d to %d%%', (beforeCount, afterCount, expected) => {
  expect(compareCounts(beforeCount, afterCount).count.changePercent).toBe(expected);
});

it('treats an anchor in the future as no time elapsed', () => {
  expect(compareCounts(4, 0, -0.002)).toMatchObject({
    elapsedDays: 0,
    isSignificant: false,
    count: { before: 0, changePercent: null },
  });
});

it.each([
  [0, 7],
  [13.99, 7],
  [14, 14],
  [30, 30],
])('preselects, %d days after the fix, the %d-day window', (elapsedDays, expected) => {
  expect(selectDefaultWindow(getDaysAgo(elapsedDays), NOW)).toBe(expected);
});
