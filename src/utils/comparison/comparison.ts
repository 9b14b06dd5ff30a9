import { DAY_MS } from '@/constants/time';
import type { SolutionWindowTotals } from '@/types/findings';

import type { WindowPlan } from './windows';

export interface MetricChange<Value = number> {
  before: Value;
  after: Value;
  /** Null when there is no baseline to compare with. */
  changePercent: number | null;
}

export interface Comparison extends WindowPlan {
  /** Unscaled. */
  totals: SolutionWindowTotals;
  /** Whole days since the anchor, at most `windowDays`. */
  elapsedDays: number;
  /** The days of the before window, from the one that holds the problem's first occurrence. */
  historyDays: number;
  isComplete: boolean;
  /** `before` is pro-rated by the elapsed share of the window, here and in `minutes`. */
  count: MetricChange;
  minutes: MetricChange;
  average: MetricChange<number | null>;
}

/** Both terms are integers. */
interface Fraction {
  numerator: number;
  denominator: number;
}

const LOWEST_PARTIAL_CHANGE_PERCENT = -99;

/**
 * Returns the change in whole percent, rounded half away from zero, and −100 only when `after` is 0.
 * Integer arithmetic keeps an exact half, such as −62.5, from being rounded by floating-point error.
 */
export function computeChangePercent(before: Fraction, after: Fraction): number | null {
  const baseline = BigInt(before.numerator) * BigInt(after.denominator);
  if (baseline === 0n) return null;
  const difference = BigInt(after.numerator) * BigInt(before.denominator) - baseline;
  const half = difference < 0n ? -baseline : baseline;
  const percent = Number((200n * difference + half) / (2n * baseline));
  return after.numerator === 0 ? percent : Math.max(percent, LOWEST_PARTIAL_CHANGE_PERCENT);
}

function compareRates(before: number, after: number, plan: WindowPlan): MetricChange {
  const windowMs = plan.windowDays * DAY_MS;
  return {
    before: (before * plan.elapsedMs) / windowMs,
    after,
    changePercent: computeChangePercent(
      { numerator: before, denominator: windowMs },
      { numerator: after, denominator: plan.elapsedMs },
    ),
  };
}

function compareAverages(totals: SolutionWindowTotals): MetricChange<number | null> {
  const { beforeCount, beforeMinutes, afterCount, afterMinutes } = totals;
  return {
    before: beforeCount === 0 ? null : beforeMinutes / beforeCount,
    after: afterCount === 0 ? null : afterMinutes / afterCount,
    changePercent: computeChangePercent(
      { numerator: beforeMinutes, denominator: beforeCount },
      { numerator: afterMinutes, denominator: afterCount },
    ),
  };
}

export function compareWindows(plan: WindowPlan, totals: SolutionWindowTotals): Comparison {
  const elapsedDays = Math.floor(plan.elapsedMs / DAY_MS);
  return {
    ...plan,
    totals,
    elapsedDays,
    historyDays: Math.min(Math.ceil(plan.historyMs / DAY_MS), plan.windowDays),
    isComplete: elapsedDays === plan.windowDays,
    count: compareRates(totals.beforeCount, totals.afterCount, plan),
    minutes: compareRates(totals.beforeMinutes, totals.afterMinutes, plan),
    average: compareAverages(totals),
  };
}
