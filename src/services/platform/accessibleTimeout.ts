import { AccessibilityInfo } from 'react-native';

/** Moving a screen reader's focus to a button takes several swipes. */
const SCREEN_READER_TIMEOUT_MS = 20_000;

/** Extends `timeoutMs` for a screen reader and for Android's "Time to take action" setting. */
export async function getAccessibleTimeout(timeoutMs: number): Promise<number> {
  const [recommendedMs, isScreenReaderEnabled] = await Promise.all([
    AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
    AccessibilityInfo.isScreenReaderEnabled(),
  ]);
  return Math.max(recommendedMs, isScreenReaderEnabled ? SCREEN_READER_TIMEOUT_MS : timeoutMs);
}
