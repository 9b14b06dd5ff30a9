import { planWindows } from '@/utils/comparison/windows';

import { createComparison } from '../../support/comparisons';
import { createSolution, getDaysAgo, NOW } from '../../support/factories';

it.each([
  [8, 7, -13],
  [8, 9, 13],
  [1000, 999, 0],
  [1000, 1, -99],
  [1000, 0, -100],
])('rounds the change from %d to %d to %d%%', (beforeCount, afterCount, expected) => {
  expect(createComparison({ beforeCount, afterCount }).count.changePercent).toBe(expected);
});

it('treats an anchor in the future as no time elapsed', () => {
  expect(createComparison({ beforeCount: 4, afterCount: 0, elapsedDays: -0.002 })).toMatchObject({
    elapsedDays: 0,
    count: { before: 0, changePercent: null },
  });
});

it.each([
  [0, 60, 7],
  [13.99, 60, 7],
  [14, 60, 14],
  [30, 60, 30],
  [30, 22.5, 30],
  [30, 22.49, 14],
  [30, 10.49, 7],
  [30, 1, 7],
])(
  'preselects, %d days after a fix with %d days of history, the %d-day window',
  (elapsedDays, historyDays, expected) => {
    const solution = createSolution({ solvedAt: getDaysAgo(elapsedDays) });
    const firstOccurredAt = getDaysAgo(elapsedDays + historyDays);
    expect(planWindows(solution, firstOccurredAt, NOW).windowDays).toBe(expected);
  },
);
