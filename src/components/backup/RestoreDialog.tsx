import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import type { ButtonProps } from '@/components/common/Button';
import { DataTable, type TableColumn } from '@/components/common/DataTable';
import { Column } from '@/components/common/Layout';
import { Dialog } from '@/components/overlays/Dialog';
import { useClock } from '@/contexts/ClockProvider';
import type { TableName, Timestamp } from '@/types/model';
import type { RestorePreview } from '@/types/restorePreview';
import { describeRestore, summarizeCounts } from '@/utils/backup/restoreText';
import { formatRelativeDate, formatTime } from '@/utils/format/formatDate';
import { formatNumber } from '@/utils/format/formatNumber';

interface RestoreDialogProps {
  exportedAt: Timestamp;
  preview: RestorePreview;
  onAdd: () => void;
  onReplace: () => void;
  onCancel: () => void;
}

const TABLE_LABELS: [TableName, string][] = [
  ['occurrences', 'Events'],
  ['problems', 'Problems'],
  ['solutions', 'Fixes'],
  ['presets', 'Presets'],
  ['categories', 'Categories'],
];

const RESTORE_COLUMNS: TableColumn[] = [
  { heading: 'This phone', weight: 1 },
  { heading: 'Backup', weight: 0.8 },
];
const ADD_COLUMNS: TableColumn[] = [
  { heading: 'Phone', weight: 0.7 },
  { heading: 'Backup', weight: 0.8 },
  { heading: 'Together', weight: 0.9 },
];

/** The last column, which is emphasized, is the result of the dialog's main button. */
function CountsTable({ preview }: { preview: RestorePreview }): ReactElement {
  const { storedCounts, backupCounts, addedCounts } = preview;
  const rows = TABLE_LABELS.map(([table, label]) => {
    const counts = [storedCounts[table], backupCounts[table]];
    if (addedCounts) counts.push(storedCounts[table] + addedCounts[table]);
    const cells = counts.map((count, index) => ({
      text: formatNumber(count),
      color: index === counts.length - 1 ? ('textPrimary' as const) : undefined,
    }));
    return { label, cells };
  });
  return <DataTable columns={addedCounts ? ADD_COLUMNS : RESTORE_COLUMNS} rows={rows} />;
}

export function RestoreDialog(props: RestoreDialogProps): ReactElement {
  const { exportedAt, preview, onAdd, onReplace, onCancel } = props;
  const clock = useClock();
  const actions: ButtonProps[] = preview.addedCounts
    ? [
        { label: 'Add to this phone', onPress: onAdd },
        {
          label: 'Replace my data',
          caption: `Deletes ${summarizeCounts(preview.deletedCounts)}`,
          variant: 'dangerSubtle',
          onPress: onReplace,
        },
      ]
    : [{ label: 'Restore', onPress: onReplace }];

  return (
    <Dialog
      title="Restore this backup?"
      message={describeRestore(preview)}
      onDismiss={onCancel}
      buttons={[...actions, { label: 'Cancel', variant: 'plain', onPress: onCancel }]}
    >
      <Column gap="xs">
        <CountsTable preview={preview} />
        <Caption isCentered>
          Saved {formatRelativeDate(exportedAt, clock.now)} at {formatTime(exportedAt, clock)}
        </Caption>
      </Column>
    </Dialog>
  );
}
