import { explainHeadline, formatWindowDates, selectNote } from '@/utils/comparison/comparisonText';
import { createHeadline } from '@/utils/comparison/headline';

import { createComparison } from '../../support/comparisons';
import { getDaysAgo } from '../../support/factories';

const FELL = { beforeCount: 4, afterCount: 1 };
const ROSE = { beforeCount: 5, afterCount: 6 };
const STOPPED = { beforeCount: 4, afterCount: 0, hasLoggingStopped: true };

function describeComparison({ reopenedAt = null, laterCount = 0, ...fields }) {
  const comparison = createComparison(fields);
  const headline = createHeadline(comparison, { reopenedAt, laterCount });
  return {
    ...headline,
    sentence: explainHeadline(headline, comparison),
    note: selectNote(headline, comparison, laterCount),
  };
}

it.each([
  ['75% less time lost', '−75%', 'positive', FELL],
  ['20% more time lost', '+20%', 'negative', ROSE],
  ['No change in time lost', 'No change', 'neutral', { beforeCount: 3, afterCount: 3 }],
  ['Too early to tell', 'Too early to tell', 'neutral', { ...STOPPED, elapsedDays: 0.99 }],
  ['You logged nothing in these 7 days', 'Nothing logged', 'neutral', STOPPED],
  ['You logged nothing since the fix', 'Nothing logged', 'neutral', { ...STOPPED, elapsedDays: 1 }],
  [
    'Only 1 day logged before the fix',
    'Too little history',
    'neutral',
    { ...ROSE, historyDays: 1 },
  ],
])('words the headline "%s"', (text, shortText, tone, fields) => {
  expect(describeComparison(fields)).toMatchObject({ text, shortText, tone });
});

it.each([
  ['an empty before window over stopped logging', { ...STOPPED, beforeCount: 0 }, 'noBaseline'],
  ['stopped logging over a reopening', { ...STOPPED, reopenedAt: getDaysAgo(0) }, 'loggingStopped'],
  ['a fall over a short history', { ...FELL, historyDays: 2 }, 'measured'],
  ['a rise over a later reopening', { ...ROSE, reopenedAt: getDaysAgo(0) }, 'measured'],
  ['a fall over a reopening inside the window', { ...FELL, reopenedAt: getDaysAgo(1) }, 'measured'],
  ['a reopening after the window over a fall', { ...FELL, reopenedAt: getDaysAgo(0) }, 'recurred'],
])('prefers %s', (_case, fields, expectedKind) => {
  expect(describeComparison(fields).kind).toBe(expectedKind);
});

it.each([
  ['30 min less in 7 days', FELL],
  ['10 min less so far', { ...FELL, elapsedDays: 3.5 }],
  ['Under 1 min more so far', { beforeCount: 1, afterCount: 1, elapsedDays: 6.5 }],
  ['13 min a day then, 9 min a day since', { ...ROSE, historyDays: 3.5 }],
  [
    'No events in the 7 days before the fix, and 1 event after it so far',
    { beforeCount: 0, afterCount: 1, elapsedDays: 2 },
  ],
])('explains a headline with "%s"', (expected, fields) => {
  expect(describeComparison(fields).sentence).toBe(expected);
});

it.each([
  [null, FELL],
  ['3 of 7 days elapsed. “Before” is scaled down to match.', { ...FELL, elapsedDays: 3.9 }],
  ['0 of 7 days elapsed.', { ...FELL, elapsedDays: 0.5 }],
  ['3 more events since.', { ...FELL, historyDays: 2, laterCount: 3 }],
  ['Only 2 days logged before the fix, so “Before” may be too low.', { ...FELL, historyDays: 2 }],
])('selects the note %j', (expected, fields) => {
  expect(describeComparison(fields).note).toBe(expected);
});

it('dates both windows', () => {
  setTimeZone('UTC');
  expect(formatWindowDates(createComparison(FELL))).toEqual({
    before: '1\u00A0Jun – 8\u00A0Jun',
    after: '8\u00A0Jun – 15\u00A0Jun',
  });
});
