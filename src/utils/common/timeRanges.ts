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

export const PERIOD_DAYS = { '7d': 7, '30d': 30, '90d': 90 };
const PERIOD_MONTHS = 12;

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

/** Local `hour` on the day that is `dayOffset` days after `day`. Hour 24 is the next midnight. */
export function getLocalTime(day: Date, dayOffset: number, hour = 0): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate() + dayOffset, hour);
}

export function getDayStart(day: Date, dayOffset: number): Timestamp {
  return getLocalTime(day, dayOffset).toISOString();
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
  return { start: getDayStart(now, 0), end: getDayStart(now, 1) };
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

function planDays(now: Date, dayCount: number): BucketPlan {
  return createBucketPlan(
    'day',
    listOffsets(1 - dayCount, 1).map((offset) => getDayStart(now, offset)),
  );
}

/** The first and the last week are clipped to the period. */
function planWeeks(now: Date, dayCount: number, firstWeekday: number): BucketPlan {
  const firstOffset = 1 - dayCount;
  const offsetFromWeekStart = now.getDay() - firstWeekday;
  const offsets = listOffsets(firstOffset, 1).filter(
    (offset) => offset === firstOffset || offset === 1 || (offsetFromWeekStart + offset) % 7 === 0,
  );
  return createBucketPlan(
    'week',
    offsets.map((offset) => getDayStart(now, offset)),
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
    case '30d':
      return planDays(options.now, PERIOD_DAYS[period]);
    case '90d':
      return planWeeks(options.now, PERIOD_DAYS[period], options.firstWeekday);
    case '12m':
      return planMonths(noon, 1 - PERIOD_MONTHS, 0);
    case 'all': {
      const bounds = options.occurrenceBounds;
      if (!bounds) return planMonths(noon, 0, 0);
      const lastOffset = Math.max(0, getMonthOffset(noon, bounds.last));
      return planMonths(noon, getMonthOffset(noon, bounds.first), lastOffset);
    }
  }
}

export function getPeriodRange(
  period: AnalyticsPeriod,
  now: Date,
  occurrenceBounds: OccurrenceBounds | null,
): TimeRange {
  // `firstWeekday` moves only the boundaries inside the range.
  return planBuckets(period, { now, occurrenceBounds, firstWeekday: 0 }).range;
}

/** The period before the current one, up to the local time that corresponds to `now`. */
export function getPreviousPeriodRange(
  period: Exclude<AnalyticsPeriod, 'all'>,
  now: Date,
): TimeRange {
  const noon = getNoon(now);
  if (period === '12m') {
    return {
      start: getMonthStart(noon, 1 - 2 * PERIOD_MONTHS),
      end: moment(now).subtract(PERIOD_MONTHS, 'months').toISOString(),
    };
  }
  return {
    start: getDayStart(now, 1 - 2 * PERIOD_DAYS[period]),
    end: moment(now).subtract(PERIOD_DAYS[period], 'days').toISOString(),
  };
}
