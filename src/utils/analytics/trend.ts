import { DAY_MS, DAYS_PER_WEEK } from '@/constants/time';
import type { TimeRange, Totals } from '@/types/aggregates';
import type { Timestamp } from '@/types/model';
import type { BucketUnit } from '@/utils/common/timeRanges';

/**
 * How much of its day, week or month a bucket's totals cover. A bucket is `clipped` by the start of
 * the period or of the history, and `unlogged` when it ends before the history starts.
 */
export type BucketCoverage = 'unlogged' | 'clipped' | 'complete' | 'unfinished';

export interface TrendBucket extends TimeRange, Totals {
  coverage: BucketCoverage;
}

interface CoverageOptions {
  unit: BucketUnit;
  now: Date;
  /** The start of the local day of the first occurrence. */
  historyStart: Timestamp;
}

export function getBucketCoverage(
  { start, end }: TimeRange,
  { unit, now, historyStart }: CoverageOptions,
): BucketCoverage {
  if (end <= historyStart) return 'unlogged';
  if (end > now.toISOString()) return 'unfinished';
  // Rounding absorbs a daylight-saving change.
  const dayCount = Math.round((Date.parse(end) - Date.parse(start)) / DAY_MS);
  const isShortWeek = unit === 'week' && dayCount < DAYS_PER_WEEK;
  return isShortWeek || start < historyStart ? 'clipped' : 'complete';
}

/** The last instant of `bucket` that has occurred, or its very last one if it lies in the future. */
export function getLatestInstant({ start, end }: TimeRange, now: Date): Timestamp {
  const timestamp = now.toISOString();
  if (start <= timestamp && timestamp < end) return timestamp;
  return new Date(Date.parse(end) - 1).toISOString();
}
