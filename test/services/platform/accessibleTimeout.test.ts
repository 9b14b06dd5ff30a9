import { AccessibilityInfo } from 'react-native';

import { getAccessibleTimeout } from '@/services/platform/accessibleTimeout';

it.each([
  ['default settings', 5000, false, 5000],
  ['a longer time to take action', 30_000, false, 30_000],
  ['a screen reader', 5000, true, 20_000],
])('suits %s', async (_name, recommendedMs, isScreenReaderEnabled, expectedMs) => {
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValue(recommendedMs);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
  expect(await getAccessibleTimeout(5000)).toBe(expectedMs);
});
