import { describeLog } from '@/utils/format/describeLog';
import { formatLastTime, formatRelativeDate } from '@/utils/format/formatDate';
import { joinCaption, preventQuantityBreaks } from '@/utils/format/formatText';

import { createOccurrence, createProblem, getDaysAgo, NOW } from '../../support/factories';

it.each([
  [0.1, 'last at 11:36'],
  [1, 'last one yesterday'],
  [3, 'last on Friday'],
  [7, 'last on 8 Jun'],
])('describes an occurrence %d days ago as "%s"', (dayCount, expected) => {
  expect(formatLastTime(getDaysAgo(dayCount), { now: NOW, uses24HourClock: true })).toBe(expected);
});

it.each([
  [0, 'today'],
  [7, 'on 8 Jun'],
])('puts a date %d days ago after a verb as "%s"', (dayCount, expected) => {
  expect(formatRelativeDate(getDaysAgo(dayCount), NOW)).toBe(expected);
});

it('isolates a right-to-left title from the minutes in a toast', () => {
  const { title } = describeLog({
    problem: createProblem({ title: 'تأخر القطار' }),
    occurrence: createOccurrence({ minutes: 12 }),
    problemTotals: { count: 1, minutes: 12 },
  });
  expect(title).toBe('\u2068تأخر القطار\u2069 · 12 min');
});

it('isolates a right-to-left part of a caption', () => {
  expect(joinCaption('9:41', 'משרד')).toBe('9:41 · \u2068משרד\u2069');
});

it.each([
  ['30 events · 3 h 40 min', ['30 events ·', '3 h 40 min']],
  ['4 in 14 days', ['4 in 14 days']],
  ['reopened 13 Dec', ['reopened', '13 Dec']],
  ['1,462 h 59 min', ['1,462 h', '59 min']],
  ['5 workstations', ['5', 'workstations']],
])('lets "%s" break only into %j', (text, expected) => {
  const parts = preventQuantityBreaks(text).split(' ');
  expect(parts.map((part) => part.replaceAll('\u00A0', ' '))).toEqual(expected);
});
