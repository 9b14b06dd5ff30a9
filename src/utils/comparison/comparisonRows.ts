import { formatChangePercent, formatDuration, formatNumber } from '@/utils/format/formatNumber';

import { computeChangePercent, type Comparison, type MetricChange } from './comparison';
import { getChangeTone, type ChangeTone, type Headline } from './headline';

export interface ComparisonRow {
  label: string;
  before: string;
  after: string;
  change: string;
  tone: ChangeTone;
}

type Metric = MetricChange<number | null>;

const MAX_DECIMAL_COUNT = 2;

/** Returns the fewest decimals, from `minCount`, at which the rounded cells give `changePercent`. */
function countDecimals({ before, after, changePercent }: Metric, minCount: number): number {
  if (before === null || after === null || changePercent === null) return minCount;
  for (let count = minCount; count < MAX_DECIMAL_COUNT; count += 1) {
    const denominator = 10 ** count;
    const roundedPercent = computeChangePercent(
      { numerator: Math.round(before * denominator), denominator },
      { numerator: Math.round(after * denominator), denominator },
    );
    if (roundedPercent === changePercent) return count;
  }
  return MAX_DECIMAL_COUNT;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

function formatCountCell(count: number | null, decimalCount: number): string {
  return formatNumber(roundToDecimals(count ?? 0, decimalCount));
}

function formatMinutesCell(exactMinutes: number | null, decimalCount: number): string {
  if (exactMinutes === null) return '—';
  const minutes = roundToDecimals(exactMinutes, decimalCount);
  if (Number.isInteger(minutes)) return formatDuration(minutes);
  const remainder = roundToDecimals(minutes % 60, decimalCount);
  return minutes < 60
    ? `${minutes} min`
    : `${formatDuration(minutes - remainder)} ${remainder} min`;
}

/** Minutes after a fix, a pro-rated Before would read 0 and every change −100%. */
function getUnscaledMetrics({
  totals,
  average,
}: Comparison): Pick<Comparison, 'count' | 'minutes' | 'average'> {
  return {
    count: { before: totals.beforeCount, after: totals.afterCount, changePercent: null },
    minutes: { before: totals.beforeMinutes, after: totals.afterMinutes, changePercent: null },
    average: { ...average, changePercent: null },
  };
}

export function createComparisonRows({ kind }: Headline, comparison: Comparison): ComparisonRow[] {
  const { count, minutes, average } =
    kind === 'tooEarly' ? getUnscaledMetrics(comparison) : comparison;
  const rows = [
    { label: 'Events', metric: count, formatCell: formatCountCell, minDecimalCount: 1 },
    { label: 'Time lost', metric: minutes, formatCell: formatMinutesCell, minDecimalCount: 0 },
    { label: 'Average', metric: average, formatCell: formatMinutesCell, minDecimalCount: 0 },
  ];
  return rows.map(({ label, metric, formatCell, minDecimalCount }) => {
    const decimalCount = countDecimals(metric, minDecimalCount);
    return {
      label,
      before: formatCell(metric.before, decimalCount),
      after: formatCell(metric.after, decimalCount),
      change: formatChangePercent(metric.changePercent),
      tone: kind === 'measured' ? getChangeTone(metric.changePercent) : 'neutral',
    };
  });
}
