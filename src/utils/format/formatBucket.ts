import moment from 'moment';

import type { TimeRange } from '@/types/aggregates';
import type { BucketUnit } from '@/utils/common/timeRanges';

function formatDay({ start }: TimeRange, pattern: string, now: Date): string {
  const date = new Date(start);
  return date.toDateString() === now.toDateString() ? 'Today' : moment(date).format(pattern);
}

/** "Wed" or "Today". */
export function formatWeekday(bucket: TimeRange, now: Date): string {
  return formatDay(bucket, 'ddd', now);
}

/** The short label of a bucket's start, for an axis. */
export function formatBucketStart(bucket: TimeRange, unit: BucketUnit, now: Date): string {
  if (unit === 'month') return moment(new Date(bucket.start)).format('MMM YYYY');
  return formatDay(bucket, 'D MMM', now);
}

/** The label of a whole bucket: "Thu 7 Jan", "4 Jan – 10 Jan" or "Jan 2027". */
export function formatBucket(bucket: TimeRange, unit: BucketUnit, now: Date): string {
  if (unit === 'month') return formatBucketStart(bucket, unit, now);
  const lastDay = moment(Date.parse(bucket.end) - 1);
  if (lastDay.isSame(new Date(bucket.start), 'day')) return formatDay(bucket, 'ddd D MMM', now);
  return `${formatBucketStart(bucket, unit, now)} – ${lastDay.format('D MMM')}`;
}
