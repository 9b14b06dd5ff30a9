import type { TimeRange } from '@/types/aggregates';
import type { BucketUnit } from '@/utils/common/timeRanges';
import { formatBucketStart, formatWeekday } from '@/utils/format/formatBucket';

export interface AxisLabel {
  bucketIndex: number;
  text: string;
}

export interface TimeAxis {
  /** Every label that the axis may show, in bucket order. */
  candidates: AxisLabel[];
  maxLabelCount: number;
}

interface LabelSpace {
  /** The distance between two consecutive buckets. */
  bucketSpacing: number;
  getTextWidth: (text: string) => number;
}

const WEEKDAY_COUNT = 7;
const MAX_DATE_LABEL_COUNT = 4;
const MAX_MONTH_LABELED_BUCKET_COUNT = 36;
const MIN_LABEL_GAP = 4;

/** Weekdays for one week, years at each January past 36 months, and otherwise dates. */
export function planTimeAxis(buckets: TimeRange[], unit: BucketUnit, now: Date): TimeAxis {
  if (unit === 'month' && buckets.length > MAX_MONTH_LABELED_BUCKET_COUNT) {
    const candidates = buckets.flatMap(({ start }, bucketIndex) => {
      const date = new Date(start);
      return date.getMonth() === 0 ? [{ bucketIndex, text: String(date.getFullYear()) }] : [];
    });
    return { candidates, maxLabelCount: MAX_DATE_LABEL_COUNT };
  }
  const isOneWeek = unit === 'day' && buckets.length === WEEKDAY_COUNT;
  return {
    candidates: buckets.map((bucket, bucketIndex) => ({
      bucketIndex,
      text: isOneWeek ? formatWeekday(bucket, now) : formatBucketStart(bucket, unit, now),
    })),
    maxLabelCount: isOneWeek ? WEEKDAY_COUNT : MAX_DATE_LABEL_COUNT,
  };
}

function hasOverlap(labels: AxisLabel[], { bucketSpacing, getTextWidth }: LabelSpace): boolean {
  return labels.some((label, index) => {
    const next = labels[index + 1];
    if (!next) return false;
    const minDistance = (getTextWidth(label.text) + getTextWidth(next.text)) / 2 + MIN_LABEL_GAP;
    return (next.bucketIndex - label.bucketIndex) * bucketSpacing < minDistance;
  });
}

/** Returns as many evenly spaced labels as fit. The last candidate is always among them. */
export function selectAxisLabels(
  { candidates, maxLabelCount }: TimeAxis,
  space: LabelSpace,
): AxisLabel[] {
  const lastIndex = candidates.length - 1;
  for (
    let stride = Math.ceil(candidates.length / maxLabelCount);
    stride <= lastIndex;
    stride += 1
  ) {
    const labels = candidates.filter((_, index) => (lastIndex - index) % stride === 0);
    if (!hasOverlap(labels, space)) return labels;
  }
  return candidates.slice(-1);
}
