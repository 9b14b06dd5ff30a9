import { useDataContext } from '@/contexts/DataProvider';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useLock } from '@/hooks/common/useLock';
import { BackupError } from '@/services/backup/backupFormat';
import { createBackup } from '@/services/backup/createBackup';
import { describeBackupError } from '@/services/backup/describeBackupError';
import { formatCount } from '@/utils/format/formatNumber';

interface SaveBackup {
  isSaving: boolean;
  saveBackup: () => void;
}

/** There is no success toast: the share sheet does not report whether the file was saved. */
export function useSaveBackup(): SaveBackup {
  const context = useDataContext();
  const { backupFiles } = useServices();
  const { showDialog } = useOverlays();
  const { showToast } = useToast();
  const { isLocked, runWithLock } = useLock();

  async function confirmSkippedRows(): Promise<boolean | null> {
    const rowCount = await context.repository.read((reader) => reader.countQuarantinedRows());
    if (rowCount === 0) return true;
    return showDialog({
      title: `The backup leaves out ${formatCount(rowCount, 'damaged record')}`,
      message: 'Everything that you can see in Unsnag is included.',
      choices: [{ value: true, label: 'Save the backup', variant: 'primary' }],
    });
  }

  async function shareBackup(): Promise<void> {
    try {
      if (!(await confirmSkippedRows())) return;
      const { fileName, bytes } = await createBackup(context);
      await backupFiles.shareFile(fileName, bytes);
    } catch (error) {
      const detail =
        error instanceof BackupError
          ? describeBackupError(error.rejection)
          : 'Check that your phone has free storage, and try again.';
      showToast({ tone: 'error', title: 'Couldn’t save the backup', detail });
    }
  }

  return { isSaving: isLocked, saveBackup: () => runWithLock(shareBackup) };
}
