import { formatBucket } from '@/utils/format/formatBucket';
import { formatDate, formatDateTime, formatRecentTime } from '@/utils/format/formatDate';
import { formatChangePercent, formatCount, formatDuration } from '@/utils/format/formatNumber';

import { NOW } from '../../support/factories';

const CLOCK = { now: NOW, uses24HourClock: true };

it.each([
  [0, '0 min'],
  [12, '12 min'],
  [120, '2 h'],
  [161, '2 h 41 min'],
  [119.6, '2 h'],
  [90_001, '1,500 h 1 min'],
])('formats %d minutes as %j', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [-75, '−75%'],
  [20, '+20%'],
  [0, '0%'],
  [null, 'n/a'],
])('formats a change of %s as %j', (percent, expected) => {
  expect(formatChangePercent(percent)).toBe(expected);
});

it('makes a count agree with its noun', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'event'))).toEqual([
    '0 events',
    '1 event',
    '2 events',
  ]);
});

it.each([
  [true, 'Yesterday, 21:15'],
  [false, 'Yesterday, 9:15 PM'],
])('formats a time with uses24HourClock %s', (uses24HourClock, expected) => {
  expect(formatDateTime('2026-06-14T19:15:00.000Z', { now: NOW, uses24HourClock })).toBe(expected);
});

it.each([
  ['2026-06-15T11:59:30.000Z', 'Just now'],
  ['2026-06-15T07:10:00.000Z', '9:10'],
  ['2026-06-12T12:05:00.000Z', 'Fri 12 Jun, 14:05'],
  ['2025-06-12T12:05:00.000Z', 'Thu 12 Jun 2025, 14:05'],
])('formats the recent time %s as %j', (timestamp, expected) => {
  expect(formatRecentTime(timestamp, CLOCK)).toBe(expected);
});

it('omits the year of a December date in January', () => {
  expect(formatDate('2026-12-26T12:00:00.000Z', new Date('2027-01-12T12:00Z'))).toBe('26 Dec');
});

it('labels a week with its first and last day', () => {
  const week = { start: '2026-05-31T22:00:00.000Z', end: '2026-06-07T22:00:00.000Z' };
  expect(formatBucket(week, 'week', NOW)).toBe('1 Jun – 7 Jun');
});
