import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DataTable } from '@/components/common/DataTable';
import { ProportionBar } from '@/components/common/ProportionBar';
import { Dialog } from '@/components/overlays/Dialog';
import { useClock } from '@/contexts/ClockProvider';
import { useTheme } from '@/contexts/ThemeProvider';
import type { RestoreStep } from '@/hooks/backup/useRestoreBackup';
import type { Dataset } from '@/types/model';
import { formatDateTime } from '@/utils/format/formatDate';
import { formatNumber } from '@/utils/format/formatNumber';

interface RestoreDialogProps {
  step: RestoreStep;
  onConfirm: () => void;
  onCancel: () => void;
}

const COLUMNS = [
  { heading: 'This phone', weight: 1 },
  { heading: 'Backup', weight: 0.8 },
];

const TABLE_LABELS: [keyof Dataset, string][] = [
  ['occurrences', 'Events'],
  ['problems', 'Problems'],
  ['solutions', 'Solutions'],
  ['presets', 'Presets'],
  ['categories', 'Categories'],
];

const PROGRESS_TITLES = { checking: 'Checking the backup…', restoring: 'Restoring…' };

export function RestoreDialog({ step, onConfirm, onCancel }: RestoreDialogProps): ReactElement {
  const { colors } = useTheme();
  const clock = useClock();

  if (step.kind !== 'confirming') {
    const title = PROGRESS_TITLES[step.kind];
    const percent = Math.round(100 * step.progress);
    return (
      <Dialog title={title} message="Keep Unsnag open until this finishes.">
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <ProportionBar percent={percent} color={colors.primary} />
        </View>
      </Dialog>
    );
  }

  const { backup, currentCounts } = step;
  const rows = TABLE_LABELS.map(([table, label]) => ({
    label,
    cells: [
      { text: formatNumber(currentCounts[table]) },
      { text: formatNumber(backup.dataset[table].length), color: 'textPrimary' as const },
    ],
  }));
  return (
    <Dialog
      title="Restore this backup?"
      message={`Saved: ${formatDateTime(backup.exportedAt, clock)}. It replaces what is on this phone, and that can’t be undone.`}
      onDismiss={onCancel}
      buttons={[
        { label: 'Replace my data', variant: 'danger', onPress: onConfirm },
        { label: 'Cancel', variant: 'plain', onPress: onCancel },
      ]}
    >
      <DataTable columns={COLUMNS} rows={rows} />
    </Dialog>
  );
}
