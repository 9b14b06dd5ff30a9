import { DAYS_PER_WEEK } from '@/constants/time';
import type { TimeRange } from '@/types/aggregates';
import { getLocalTime } from '@/utils/common/timeRanges';

export const PATTERN_WEEK_COUNT = 12;

/** This week and the 11 before it, in the local calendar. */
export interface WeekPlan {
  firstDay: Date;
  range: TimeRange;
  weeks: TimeRange[];
}

function createRange(start: Date, end: Date): TimeRange {
  return { start: start.toISOString(), end: end.toISOString() };
}

export function planPatternWeeks(now: Date, firstWeekday: number): WeekPlan {
  const daysIntoWeek = (now.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDay = getLocalTime(now, -daysIntoWeek - (PATTERN_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const getWeekStart = (index: number): Date => getLocalTime(firstDay, index * DAYS_PER_WEEK);
  return {
    firstDay,
    range: createRange(firstDay, getWeekStart(PATTERN_WEEK_COUNT)),
    weeks: Array.from({ length: PATTERN_WEEK_COUNT }, (_, index) =>
      createRange(getWeekStart(index), getWeekStart(index + 1)),
    ),
  };
}

/** The local hours `[startHour, endHour)` of one weekday, or of every day. */
export interface WeeklyInterval {
  /** 0 is Sunday. */
  weekday?: number;
  startHour: number;
  endHour: number;
}

export function isInInterval(time: Date, { weekday, startHour, endHour }: WeeklyInterval): boolean {
  const hour = time.getHours();
  return (
    (weekday === undefined || time.getDay() === weekday) && hour >= startHour && hour < endHour
  );
}

/** Every repetition of `interval` within the plan's weeks, in ascending order. */
export function listIntervalRanges({ firstDay }: WeekPlan, interval: WeeklyInterval): TimeRange[] {
  const { weekday, startHour, endHour } = interval;
  return Array.from({ length: PATTERN_WEEK_COUNT * DAYS_PER_WEEK }, (_, dayOffset) => dayOffset)
    .filter(
      (dayOffset) =>
        weekday === undefined || (firstDay.getDay() + dayOffset) % DAYS_PER_WEEK === weekday,
    )
    .map((dayOffset) =>
      createRange(
        getLocalTime(firstDay, dayOffset, startHour),
        getLocalTime(firstDay, dayOffset, endHour),
      ),
    );
}
