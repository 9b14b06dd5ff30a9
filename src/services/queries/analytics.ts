import type { CategoryTotals, LabeledProblemTotals, Totals } from '@/types/aggregates';
import type { Timestamp } from '@/types/model';
import type { AnalyticsPeriod } from '@/types/preferences';
import type { Reader } from '@/types/repository';
import { getBucketCoverage, type TrendBucket } from '@/utils/analytics/trend';
import { compareText } from '@/utils/common/text';
import {
  getLocalDayRange,
  getPreviousPeriodRange,
  planBuckets,
  type BucketUnit,
} from '@/utils/common/timeRanges';
import { sumTotals } from '@/utils/common/totals';

import { loadSolutionHeadlines, type SolutionHeadline } from './comparison';

export interface Analytics {
  period: AnalyticsPeriod;
  totals: Totals;
  /** The previous period up to the same point in it, or null when the history does not cover it. */
  previousTotals: Totals | null;
  bucketUnit: BucketUnit;
  buckets: TrendBucket[];
  /** Most minutes first. */
  categories: CategoryTotals[];
  /** Most minutes first. */
  costliestProblems: LabeledProblemTotals[];
  /** Of every solved problem, whatever the period. Latest fix first. */
  solutionHeadlines: SolutionHeadline[];
  /** Whether any occurrence exists, in this period or another. */
  hasHistory: boolean;
}

const COSTLIEST_PROBLEM_COUNT = 3;

async function loadPreviousTotals(
  reader: Reader,
  now: Date,
  period: AnalyticsPeriod,
  historyStart: Timestamp,
): Promise<Totals | null> {
  if (period === 'all') return null;
  const range = getPreviousPeriodRange(period, now);
  return historyStart <= range.start ? sumTotals(await reader.sumByRange([range])) : null;
}

export async function loadAnalytics(
  reader: Reader,
  now: Date,
  period: AnalyticsPeriod,
  firstWeekday: number,
): Promise<Analytics> {
  const occurrenceBounds = await reader.findOccurrenceBounds();
  const historyStart = getLocalDayRange(new Date(occurrenceBounds?.first ?? now)).start;
  const { unit, range, buckets } = planBuckets(period, { now, firstWeekday, occurrenceBounds });
  const [bucketTotals, previousTotals, categories, costliestProblems, solutionHeadlines] =
    await Promise.all([
      reader.sumByRange(buckets),
      loadPreviousTotals(reader, now, period, historyStart),
      reader.sumByCategory(range),
      reader.listCostliestProblems(range, COSTLIEST_PROBLEM_COUNT),
      loadSolutionHeadlines(reader, now),
    ]);
  return {
    period,
    totals: sumTotals(bucketTotals),
    previousTotals,
    bucketUnit: unit,
    buckets: buckets.map((bucket, index) => ({
      ...bucket,
      ...(bucketTotals[index] ?? { count: 0, minutes: 0 }),
      coverage: getBucketCoverage(bucket, { unit, now, historyStart }),
    })),
    categories: categories.sort(
      (left, right) =>
        right.minutes - left.minutes || compareText(left.categoryName, right.categoryName),
    ),
    costliestProblems,
    solutionHeadlines,
    hasHistory: occurrenceBounds !== null,
  };
}
