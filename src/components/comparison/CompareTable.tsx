import type { ReactElement } from 'react';

import { DataTable, type TableRow } from '@/components/common/DataTable';
import type { ColorName } from '@/theme/colors';
import type { Comparison, MetricChange } from '@/utils/comparison/comparison';
import { getVerdict, isTooEarly, type Verdict } from '@/utils/comparison/comparisonText';
import { formatChangePercent, formatDuration, formatNumber } from '@/utils/format/formatNumber';

export const VERDICT_COLORS: Record<Verdict, ColorName> = {
  better: 'primary',
  worse: 'danger',
  neutral: 'textSecondary',
};

const COLUMNS = [
  { heading: 'Before', weight: 1.15 },
  { heading: 'After', weight: 1.15 },
  { heading: 'Change', weight: 0.95 },
];

function formatAverage(minutes: number | null): string {
  return minutes === null ? '—' : formatDuration(minutes);
}

export function CompareTable({ comparison }: { comparison: Comparison }): ReactElement {
  const { count, minutes, average, isComplete } = comparison;

  function createRow(
    label: string,
    before: string,
    after: string,
    { changePercent }: MetricChange<unknown>,
  ): TableRow {
    // Minutes after a fix, every change would read −100%.
    const shownPercent = isTooEarly(comparison) ? null : changePercent;
    const change = {
      text: formatChangePercent(shownPercent),
      color: VERDICT_COLORS[getVerdict(shownPercent)],
    };
    return { label, cells: [{ text: before }, { text: after }, change] };
  }

  const beforeCount = isComplete ? formatNumber(count.before) : count.before.toFixed(1);
  return (
    <DataTable
      columns={COLUMNS}
      rows={[
        createRow('Events', beforeCount, formatNumber(count.after), count),
        createRow(
          'Time lost',
          formatDuration(minutes.before),
          formatDuration(minutes.after),
          minutes,
        ),
        createRow('Average', formatAverage(average.before), formatAverage(average.after), average),
      ]}
    />
  );
}
