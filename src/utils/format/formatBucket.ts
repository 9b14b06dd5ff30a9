import moment from 'moment';

import type { TimeRange } from '@/types/aggregates';
import type { BucketUnit } from '@/utils/common/timeRanges';

/** The short label of a bucket's start, for an axis. */
export function formatBucketStart({ start }: TimeRange, unit: BucketUnit, now: Date): string {
  if (unit === 'month') return moment(start).format('MMM YYYY');
  return moment(start).isSame(now, 'day') ? 'Today' : moment(start).format('D MMM');
}

/** The label of a whole bucket: a week reads as its first and last day. */
export function formatBucket(bucket: TimeRange, unit: BucketUnit, now: Date): string {
  const lastDay = moment(bucket.end).subtract(1, 'millisecond');
  const startLabel = formatBucketStart(bucket, unit, now);
  if (unit !== 'week' || lastDay.isSame(bucket.start, 'day')) return startLabel;
  return `${startLabel} – ${lastDay.format('D MMM')}`;
}
