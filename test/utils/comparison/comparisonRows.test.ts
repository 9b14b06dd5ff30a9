import { createComparisonRows } from '@/utils/comparison/comparisonRows';
import { createHeadline } from '@/utils/comparison/headline';

import { createComparison } from '../../support/comparisons';

function createRows(fields) {
  const comparison = createComparison(fields);
  return createComparisonRows(createHeadline(comparison), comparison);
}

function formatRow(label, fields) {
  const { before, after, change } = createRows(fields).find((row) => row.label === label);
  return `${before}, ${after}, ${change}`;
}

it.each([
  ['Events', '4, 1, −75%', { beforeCount: 4, afterCount: 1 }],
  ['Events', '2.5, 1, −60%', { beforeCount: 5, afterCount: 1, elapsedDays: 3.5 }],
  ['Events', '0.03, 0, −100%', { beforeCount: 1, afterCount: 0, elapsedDays: 1, windowDays: 30 }],
  ['Time lost', '3 h 20 min, 1 min, −99%', { beforeCount: 20, afterCount: 1, afterMinutes: 1 }],
  ['Time lost', '1 h 26 min, 10 min, −88%', { beforeCount: 20, afterCount: 1, elapsedDays: 3 }],
  ['Time lost', '1 h 25.7 min, 5 h, +250%', { beforeCount: 20, afterCount: 30, elapsedDays: 3 }],
  [
    'Average',
    '9.8 min, 10.3 min, +5%',
    { beforeCount: 5, beforeMinutes: 49, afterCount: 3, afterMinutes: 31 },
  ],
  ['Average', '10 min, —, n/a', { beforeCount: 4, afterCount: 0 }],
])('shows %s as "%s"', (label, expected, fields) => {
  expect(formatRow(label, fields)).toBe(expected);
});

it('shows the unscaled Before and no change during the first day', () => {
  const fields = { beforeCount: 3, afterCount: 0, elapsedDays: 0.01 };
  expect(formatRow('Events', fields)).toBe('3, 0, n/a');
  expect(formatRow('Time lost', fields)).toBe('30 min, 0 min, n/a');
});

it('colors each change by its own direction under a verdict', () => {
  const rows = createRows({ beforeCount: 4, afterCount: 1, afterMinutes: 20 });
  expect(rows.map(({ tone }) => tone)).toEqual(['positive', 'positive', 'negative']);
});

it('colors no change under a neutral headline', () => {
  const rows = createRows({ beforeCount: 4, afterCount: 0, hasLoggingStopped: true });
  expect(rows.map(({ tone }) => tone)).toEqual(['neutral', 'neutral', 'neutral']);
});
