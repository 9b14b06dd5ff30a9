import moment, { type Moment } from 'moment';

import { DAY_MS, RECENT_DAYS } from '../constants/time';
import type { OccurrenceBounds, TimeRange } from '../types/aggregates';
import type { Timestamp } from '../types/model';
import type { AnalyticsPeriod } from '../types/preferences';

export type BucketUnit = 'day' | 'week' | 'month';

export interface BucketPlan {
  unit: BucketUnit;
  /** The whole period, which `buckets` partition. */
  range: TimeRange;
  buckets: TimeRange[];
}

/** Adds `dayCount` × 24 hours, regardless of daylight saving. */
export function addExactDays(instant: Date | Timestamp, dayCount: number): Timestamp {
  return new Date(new Date(instant).getTime() + dayCount * DAY_MS).toISOString();
}

/** Returns `dayCount` consecutive ranges of 24 hours each. */
export function createExactDayRanges(firstStart: Timestamp, dayCount: number): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (let start = firstStart; ranges.length < dayCount;) {
    const end = addExactDays(start, 1);
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
}

export function getRecentSince(now: Date): Timestamp {
  return addExactDays(now, -RECENT_DAYS);
}

/**
 * Returns the start of the local day or month `offset` units from `instant`. The offset is applied
 * at noon because some zones skip or repeat midnight, or the hour before it.
 */
function getUnitStart(instant: Moment, unit: 'day' | 'month', offset: number): Moment {
  return instant.clone().hour(12).add(offset, unit).startOf(unit);
}

export function getLocalDayRange(now: Date): TimeRange {
  return {
    start: getUnitStart(moment(now), 'day', 0).toISOString(),
    end: getUnitStart(moment(now), 'day', 1).toISOString(),
  };
}

function createBucketPlan(
  unit: BucketUnit,
  start: Moment,
  end: Moment,
  getNextStart: (bucketStart: Moment) => Moment,
): BucketPlan {
  const buckets: TimeRange[] = [];
  for (let bucketStart = start; bucketStart.isBefore(end);) {
    const bucketEnd = moment.min(getNextStart(bucketStart), end);
    buckets.push({ start: bucketStart.toISOString(), end: bucketEnd.toISOString() });
    bucketStart = bucketEnd;
  }
  return { unit, range: { start: start.toISOString(), end: end.toISOString() }, buckets };
}

function planDays(now: Moment, dayCount: number): BucketPlan {
  const start = getUnitStart(now, 'day', 1 - dayCount);
  const end = getUnitStart(now, 'day', 1);
  return createBucketPlan('day', start, end, (day) => getUnitStart(day, 'day', 1));
}

function planWeeks(now: Moment, dayCount: number, firstWeekday: number): BucketPlan {
  const start = getUnitStart(now, 'day', 1 - dayCount);
  const end = getUnitStart(now, 'day', 1);
  return createBucketPlan('week', start, end, (day) => {
    const daysIntoWeek = (day.day() - firstWeekday + 7) % 7;
    return getUnitStart(day, 'day', 7 - daysIntoWeek);
  });
}

function planMonths(first: Moment, last: Moment): BucketPlan {
  const start = getUnitStart(first, 'month', 0);
  const end = getUnitStart(last, 'month', 1);
  return createBucketPlan('month', start, end, (month) => getUnitStart(month, 'month', 1));
}

interface BucketOptions {
  now: Date;
  firstWeekday: number;
  occurrenceBounds: OccurrenceBounds | null;
}

/** Partitions an analytics period into consecutive buckets of the local calendar. */
export function planBuckets(period: AnalyticsPeriod, options: BucketOptions): BucketPlan {
  const now = moment(options.now);
  switch (period) {
    case '7d':
      return planDays(now, 7);
    case '30d':
      return planDays(now, 30);
    case '90d':
      return planWeeks(now, 90, options.firstWeekday);
    case '12m':
      return planMonths(getUnitStart(now, 'month', -11), now);
    case 'all': {
      const { first, last } = options.occurrenceBounds ?? { first: now, last: now };
      return planMonths(moment(first), moment.max(moment(last), now));
    }
  }
}
