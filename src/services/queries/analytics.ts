import type { CategoryTotals, TimeRange, Totals } from '@/types/aggregates';
import type { AnalyticsPeriod } from '@/types/preferences';
import type { Reader } from '@/types/repository';
import { compareText } from '@/utils/common/text';
import { planBuckets, type BucketUnit } from '@/utils/common/timeRanges';
import { sumTotals } from '@/utils/common/totals';

export type TrendBucket = TimeRange & Totals;

export interface Analytics {
  period: AnalyticsPeriod;
  totals: Totals;
  bucketUnit: BucketUnit;
  buckets: TrendBucket[];
  /** Most minutes first. */
  categories: CategoryTotals[];
  /** Whether any occurrence exists, in this period or another. */
  hasHistory: boolean;
}

export async function loadAnalytics(
  reader: Reader,
  now: Date,
  period: AnalyticsPeriod,
  firstWeekday: number,
): Promise<Analytics> {
  const occurrenceBounds = await reader.findOccurrenceBounds();
  const plan = planBuckets(period, { now, firstWeekday, occurrenceBounds });
  const [bucketTotals, categories] = await Promise.all([
    reader.sumByRange(plan.buckets),
    reader.sumByCategory(plan.range),
  ]);
  return {
    period,
    totals: sumTotals(bucketTotals),
    bucketUnit: plan.unit,
    buckets: plan.buckets.map((range, index) => ({
      ...range,
      ...(bucketTotals[index] ?? { count: 0, minutes: 0 }),
    })),
    categories: categories.sort(
      (left, right) =>
        right.minutes - left.minutes || compareText(left.categoryName, right.categoryName),
    ),
    hasHistory: occurrenceBounds !== null,
  };
}
