import { formatDateTime } from '@/utils/format/formatDate';
import {
  combineDateAndTime,
  createShortcutChoice,
  suggestYesterday,
} from '@/utils/forms/timeChoice';

const DAY_AFTER_CHANGE = new Date('2026-03-29T19:15:00.000Z');
const NOW_CHOICE = { source: 'now', timestamp: null };

it('reads a time picked across a daylight-saving change back unchanged', () => {
  const picked = combineDateAndTime(new Date(2026, 2, 27), DAY_AFTER_CHANGE);
  expect(
    formatDateTime(picked.toISOString(), { now: DAY_AFTER_CHANGE, uses24HourClock: true }),
  ).toBe('Fri 27 Mar, 21:15');
});

it('keeps the local time for "Yesterday" across a daylight-saving change', () => {
  expect(createShortcutChoice('yesterday', NOW_CHOICE, DAY_AFTER_CHANGE).timestamp).toBe(
    '2026-03-28T20:15:00.000Z',
  );
});

it('subtracts exactly one hour for "1 h ago"', () => {
  expect(createShortcutChoice('hourAgo', NOW_CHOICE, DAY_AFTER_CHANGE).timestamp).toBe(
    '2026-03-29T18:15:00.000Z',
  );
});

it.each([
  ['yesterday', '2026-03-28T18:30:00.123Z', '2026-03-28T18:30:00.123Z'],
  ['last week', '2026-03-20T18:30:00.000Z', '2026-03-28T18:30:00.000Z'],
])('keeps the time of day of %s for "Yesterday"', (_case, timestamp, expected) => {
  const stored = { source: 'stored', timestamp };
  expect(createShortcutChoice('yesterday', stored, DAY_AFTER_CHANGE).timestamp).toBe(expected);
});

it.each([
  ['later today', '2026-03-29T21:00:00.000Z', '2026-03-28T22:00:00.000Z'],
  ['earlier today', '2026-03-29T08:00:00.000Z', null],
  ['tomorrow', '2026-03-30T08:00:00.000Z', null],
])('suggests yesterday only for a time later today: %s', (_case, timestamp, expected) => {
  expect(suggestYesterday({ source: 'picker', timestamp }, DAY_AFTER_CHANGE)).toBe(expected);
});
