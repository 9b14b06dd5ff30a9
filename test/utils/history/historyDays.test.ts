import { formatHistoryDay } from '@/utils/history/historyDays';

import { getDaysAgo, NOW } from '../../support/factories';

it.each([
  [0, false, 'Today'],
  [1, false, 'Yesterday'],
  [3, false, 'Friday, 12 June'],
  [3, true, 'Fri 12 Jun'],
  [200, false, 'Thursday, 27 November 2025'],
])('names the day %i days ago, with isShort %s, as %j', (dayCount, isShort, expectedName) => {
  expect(formatHistoryDay(getDaysAgo(dayCount), NOW, isShort)).toBe(expectedName);
});
