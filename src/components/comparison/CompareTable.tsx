import type { ReactElement } from 'react';

import { DataTable } from '@/components/common/DataTable';
import type { SolutionComparison } from '@/services/queries/comparison';
import { TONE_COLORS } from '@/theme/tones';
import { createComparisonRows } from '@/utils/comparison/comparisonRows';

const COLUMNS = [
  { heading: 'Before', weight: 1.15 },
  { heading: 'After', weight: 1.15 },
  { heading: 'Change', weight: 0.95 },
];

export function CompareTable({ comparison }: { comparison: SolutionComparison }): ReactElement {
  const rows = createComparisonRows(comparison.headline, comparison).map(
    ({ label, before, after, change, tone }) => ({
      label,
      cells: [{ text: before }, { text: after }, { text: change, color: TONE_COLORS[tone].accent }],
    }),
  );
  return <DataTable columns={COLUMNS} rows={rows} />;
}
