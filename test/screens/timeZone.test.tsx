import { act, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { DAY_MS, HOUR_MS } from '@/constants/time';

import { createDataset, createOccurrence } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';

const CACHED_INTERVAL_MS = 19 * DAY_MS;

/** Follows Hermes's DateCache.cpp: a new offset is noticed only outside every cached interval. */
function mockCachedTimeZone() {
  const zone = { offsetHours: 0 };
  let cachedOffsetHours = 0;
  let cachedTimes = [];
  jest.spyOn(Date.prototype, 'getHours').mockImplementation(function getHours() {
    const time = this.getTime();
    const isCached = cachedTimes.some((cached) => Math.abs(cached - time) <= CACHED_INTERVAL_MS);
    if (!isCached && zone.offsetHours !== cachedOffsetHours) {
      cachedOffsetHours = zone.offsetHours;
      cachedTimes = [];
    }
    if (!isCached) cachedTimes.push(time);
    return new Date(time + cachedOffsetHours * HOUR_MS).getUTCHours();
  });
  return zone;
}

async function returnToForeground() {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, listener]) => type === 'change' && listener('active'),
    ),
  );
  await advanceTime(1000);
}

const DATASET = createDataset({
  occurrences: [createOccurrence({ occurredAt: '2026-06-15T10:00:00.000Z' })],
});

afterEach(() => Date.prototype.getHours.mockRestore?.());

it('shows times in a zone that changed while the app was in the background', async () => {
  const zone = mockCachedTimeZone();
  await renderApp(DATASET);
  await returnToForeground();
  zone.offsetHours = 9;
  await returnToForeground();
  expect(screen.getByText(/19:00/)).toBeOnTheScreen();
});

it('shows times in a zone that changed before App was mounted again', async () => {
  const zone = mockCachedTimeZone();
  await renderApp(DATASET);
  screen.unmount();
  zone.offsetHours = 9;
  await renderApp(DATASET);
  expect(screen.getByText(/19:00/)).toBeOnTheScreen();
});

it('follows a change to the 12-hour clock on return to the foreground', async () => {
  await renderApp(DATASET);
  getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 2 }]);
  await returnToForeground();
  expect(screen.getByText(/\d:00\s[AP]M/i)).toBeOnTheScreen();
});
