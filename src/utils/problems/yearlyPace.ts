import { DAY_MS } from '@/constants/time';
import type { Totals } from '@/types/aggregates';
import type { Timestamp } from '@/types/model';

export const PACE_WINDOW_DAYS = 30;
const MIN_OCCURRENCE_COUNT = 3;
const MIN_HISTORY_DAYS = 14;
const DAYS_PER_YEAR = 365;

/** Extrapolates the last `PACE_WINDOW_DAYS` to a year. Returns null when data is insufficient. */
export function estimateYearlyMinutes(
  windowTotals: Totals,
  firstOccurredAt: Timestamp,
  now: Date,
): number | null {
  const historyDays = (now.getTime() - Date.parse(firstOccurredAt)) / DAY_MS;
  if (windowTotals.count < MIN_OCCURRENCE_COUNT || historyDays < MIN_HISTORY_DAYS) return null;
  return (windowTotals.minutes / Math.min(PACE_WINDOW_DAYS, historyDays)) * DAYS_PER_YEAR;
}
