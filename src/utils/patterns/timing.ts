import type { Timestamp } from '@/types/model';

import { isInInterval, type WeeklyInterval } from './weeks';

interface NamedInterval extends WeeklyInterval {
  /** Follows "Mostly". */
  phrase: string;
  minZScore: number;
}

/** An interval that holds at least half of a problem's occurrences. */
export interface TimingCandidate extends NamedInterval {
  count: number;
  totalCount: number;
  /** The local days with an occurrence of the problem, in any interval. */
  activeDayCount: number;
}

/** The occurrences of all other problems in the same weeks. */
export interface OtherCounts {
  count: number;
  totalCount: number;
}

const MIN_OCCURRENCE_COUNT = 10;
/** Fewer days than this are a burst and not a habit. */
const MIN_INTERVAL_DAY_COUNT = 3;
const DAY_PART_MIN_Z_SCORE = 2.3;
/** Higher than for a part of the day, because any of seven weekdays can stand out by chance. */
const WEEKDAY_MIN_Z_SCORE = 3;

const DAY_PARTS = [
  { phrase: 'at night', startHour: 0, endHour: 5 },
  { phrase: 'in the morning', startHour: 5, endHour: 12 },
  { phrase: 'in the afternoon', startHour: 12, endHour: 17 },
  { phrase: 'in the evening', startHour: 17, endHour: 24 },
];
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** A weekday is the more specific finding, so it precedes the parts of the day. */
const INTERVALS: NamedInterval[] = [
  ...WEEKDAYS.map((name, weekday) => ({
    phrase: `on ${name}s`,
    weekday,
    startHour: 0,
    endHour: 24,
    minZScore: WEEKDAY_MIN_Z_SCORE,
  })),
  ...DAY_PARTS.map((part) => ({ ...part, minZScore: DAY_PART_MIN_Z_SCORE })),
];

function countLocalDays(times: Date[]): number {
  return new Set(times.map((time) => time.toDateString())).size;
}

export function listTimingCandidates(timestamps: Timestamp[]): TimingCandidate[] {
  if (timestamps.length < MIN_OCCURRENCE_COUNT) return [];
  const times = timestamps.map((timestamp) => new Date(timestamp));
  return INTERVALS.flatMap((interval) => {
    const matches = times.filter((time) => isInInterval(time, interval));
    if (2 * matches.length < times.length) return [];
    if (countLocalDays(matches) < MIN_INTERVAL_DAY_COUNT) return [];
    const activeDayCount = countLocalDays(times);
    return [{ ...interval, count: matches.length, totalCount: times.length, activeDayCount }];
  });
}

/**
 * A pooled two-proportion z-test. The problem's sample size is its days and not its occurrences,
 * because the repeats of one day are not independent.
 */
export function exceedsOtherShare(candidate: TimingCandidate, others: OtherCounts): boolean {
  if (others.totalCount === 0) return false;
  const sampleSize = candidate.activeDayCount;
  const share = candidate.count / candidate.totalCount;
  const otherShare = others.count / others.totalCount;
  const pooledShare = (share * sampleSize + others.count) / (sampleSize + others.totalCount);
  const variance = pooledShare * (1 - pooledShare) * (1 / sampleSize + 1 / others.totalCount);
  return share - otherShare > candidate.minZScore * Math.sqrt(variance);
}
