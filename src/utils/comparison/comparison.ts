import { DAY_MS } from '@/constants/time';
import type { DayTotals, Totals } from '@/types/aggregates';
import type { Timestamp } from '@/types/model';
import { sumTotals } from '@/utils/common/totals';

import { computeBinomialCdf } from './binomial';

export const WINDOW_DAY_CHOICES = [7, 14, 30] as const;
export type WindowDays = (typeof WINDOW_DAY_CHOICES)[number];

const SIGNIFICANCE_LEVEL = 0.025;

export interface MetricChange<Value = number> {
  before: Value;
  after: Value;
  /** Null when there is no baseline to compare with. */
  changePercent: number | null;
}

export interface Comparison {
  windowDays: WindowDays;
  /** Whole days since the anchor, at most `windowDays`. */
  elapsedDays: number;
  isComplete: boolean;
  /** `before` is pro-rated by the elapsed share of the window, here and in `minutes`. */
  count: MetricChange;
  minutes: MetricChange;
  average: MetricChange<number | null>;
  /** Whether the change in count is unlikely to be chance. */
  isSignificant: boolean;
  /** Unscaled, one entry per 24 hours of the before window and then of the after window. */
  dailyMinutes: number[];
}

function getElapsedMs(anchor: Timestamp, now: Date): number {
  return Math.max(0, now.getTime() - Date.parse(anchor));
}

export function selectDefaultWindow(anchor: Timestamp, now: Date): WindowDays {
  const elapsedMs = getElapsedMs(anchor, now);
  return WINDOW_DAY_CHOICES.filter((days) => days * DAY_MS <= elapsedMs).pop() ?? 7;
}

interface Fraction {
  numerator: number;
  denominator: number;
}

/**
 * Returns the change in whole percent, rounded half away from zero. Integer arithmetic keeps an
 * exact half, such as −62.5, from being rounded the wrong way by floating-point error.
 */
function computeChangePercent(before: Fraction, after: Fraction): number | null {
  const baseline = BigInt(before.numerator) * BigInt(after.denominator);
  if (baseline === 0n) return null;
  const difference = BigInt(after.numerator) * BigInt(before.denominator) - baseline;
  const half = difference < 0n ? -baseline : baseline;
  return Number((200n * difference + half) / (2n * baseline));
}

function compareRates(
  before: number,
  after: number,
  windowMs: number,
  elapsedMs: number,
): MetricChange {
  return {
    before: (before * elapsedMs) / windowMs,
    after,
    changePercent: computeChangePercent(
      { numerator: before, denominator: windowMs },
      { numerator: after, denominator: elapsedMs },
    ),
  };
}

function compareAverages(before: Totals, after: Totals): MetricChange<number | null> {
  return {
    before: before.count === 0 ? null : before.minutes / before.count,
    after: after.count === 0 ? null : after.minutes / after.count,
    changePercent: computeChangePercent(
      { numerator: before.minutes, denominator: before.count },
      { numerator: after.minutes, denominator: after.count },
    ),
  };
}

function computeTailProbability(
  beforeCount: number,
  afterCount: number,
  afterShare: number,
): number {
  if (afterShare === 0) return 1;
  const trialCount = beforeCount + afterCount;
  // An upper tail of the after count is the lower tail of the before count.
  return afterCount <= trialCount * afterShare
    ? computeBinomialCdf(afterCount, trialCount, afterShare)
    : computeBinomialCdf(beforeCount, trialCount, 1 - afterShare);
}

interface ComparisonInput {
  anchor: Timestamp;
  now: Date;
  windowDays: WindowDays;
  /** Day 0 starts `windowDays` before the anchor. Days without occurrences are omitted. */
  dayTotals: DayTotals[];
}

export function compareWindows(input: ComparisonInput): Comparison {
  const { anchor, now, windowDays, dayTotals } = input;
  const windowMs = windowDays * DAY_MS;
  const elapsedMs = Math.min(getElapsedMs(anchor, now), windowMs);
  const before = sumTotals(dayTotals.filter(({ dayIndex }) => dayIndex < windowDays));
  const after = sumTotals(dayTotals.filter(({ dayIndex }) => dayIndex >= windowDays));
  const dailyMinutes = new Array<number>(2 * windowDays).fill(0);
  for (const { dayIndex, minutes } of dayTotals) dailyMinutes[dayIndex] = minutes;
  const afterShare = elapsedMs / (windowMs + elapsedMs);
  const tailProbability = computeTailProbability(before.count, after.count, afterShare);

  return {
    windowDays,
    elapsedDays: Math.floor(elapsedMs / DAY_MS),
    isComplete: elapsedMs === windowMs,
    count: compareRates(before.count, after.count, windowMs, elapsedMs),
    minutes: compareRates(before.minutes, after.minutes, windowMs, elapsedMs),
    average: compareAverages(before, after),
    isSignificant: tailProbability <= SIGNIFICANCE_LEVEL,
    dailyMinutes,
  };
}
