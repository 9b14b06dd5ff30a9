import moment, { type Moment } from 'moment';

import { DAY_MS, RECENT_DAYS } from '@/constants/time';
import type { OccurrenceBounds, TimeRange } from '@/types/aggregates';
import type { Timestamp } from '@/types/model';
import type { AnalyticsPeriod } from '@/types/preferences';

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

export function getRecentSince(now: Date): Timestamp {
  return addExactDays(now, -RECENT_DAYS);
}

/** Offsets are applied at noon because some zones skip or repeat midnight, or the hour before it. */
function getNoon(instant: Date): Moment {
  return moment(instant).hour(12);
}

function getDayStart(noon: Moment, dayOffset: number): Timestamp {
  return noon
    .clone()
    .date(noon.date() + dayOffset)
    .startOf('day')
    .toDate()
    .toISOString();
}

function getMonthStart(noon: Moment, monthOffset: number): Timestamp {
  return noon
    .clone()
    .month(noon.month() + monthOffset)
    .startOf('month')
    .toDate()
    .toISOString();
}

export function getLocalDayRange(now: Date): TimeRange {
  const noon = getNoon(now);
  return { start: getDayStart(noon, 0), end: getDayStart(noon, 1) };
}

/** Returns the integers from `first` to `last`, inclusive. */
function listOffsets(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function createBucketPlan(unit: BucketUnit, boundaries: Timestamp[]): BucketPlan {
  const range = { start: boundaries[0] ?? '', end: boundaries.at(-1) ?? '' };
  const buckets = boundaries
    .slice(1)
    .map((end, index) => ({ start: boundaries[index] ?? end, end }));
  return { unit, range, buckets };
}

function planDays(noon: Moment, dayCount: number): BucketPlan {
  return createBucketPlan(
    'day',
    listOffsets(1 - dayCount, 1).map((offset) => getDayStart(noon, offset)),
  );
}

/** The first and the last week are clipped to the period. */
function planWeeks(noon: Moment, dayCount: number, firstWeekday: number): BucketPlan {
  const firstOffset = 1 - dayCount;
  const offsetFromWeekStart = noon.day() - firstWeekday;
  const offsets = listOffsets(firstOffset, 1).filter(
    (offset) => offset === firstOffset || offset === 1 || (offsetFromWeekStart + offset) % 7 === 0,
  );
  return createBucketPlan(
    'week',
    offsets.map((offset) => getDayStart(noon, offset)),
  );
}

function planMonths(noon: Moment, firstOffset: number, lastOffset: number): BucketPlan {
  return createBucketPlan(
    'month',
    listOffsets(firstOffset, lastOffset + 1).map((offset) => getMonthStart(noon, offset)),
  );
}

function getMonthOffset(noon: Moment, timestamp: Timestamp): number {
  const instant = moment(timestamp);
  return 12 * (instant.year() - noon.year()) + instant.month() - noon.month();
}

interface BucketOptions {
  now: Date;
  firstWeekday: number;
  occurrenceBounds: OccurrenceBounds | null;
}

/** Partitions an analytics period into consecutive buckets of the local calendar. */
export function planBuckets(period: AnalyticsPeriod, options: BucketOptions): BucketPlan {
  const noon = getNoon(options.now);
  switch (period) {
    case '7d':
      return planDays(noon, 7);
    case '30d':
      return planDays(noon, 30);
    case '90d':
      return planWeeks(noon, 90, options.firstWeekday);
    case '12m':
      return planMonths(noon, -11, 0);
    case 'all': {
      const bounds = options.occurrenceBounds;
      if (!bounds) return planMonths(noon, 0, 0);
      const lastOffset = Math.max(0, getMonthOffset(noon, bounds.last));
      return planMonths(noon, getMonthOffset(noon, bounds.first), lastOffset);
    }
  }
}
