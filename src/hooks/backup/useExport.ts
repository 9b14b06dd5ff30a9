import { useDataContext } from '@/contexts/DataProvider';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useLock } from '@/hooks/common/useLock';
import { createBackup } from '@/services/backup/createBackup';
import { createCsv } from '@/services/backup/createCsv';
import { describeExportError } from '@/services/backup/describeBackupError';
import { saveToDirectory, shareExport } from '@/services/backup/saveExport';
import { reportHandledError } from '@/services/reportHandledError';
import { formatCount } from '@/utils/format/formatNumber';

const EXPORTS = {
  backup: { createFile: createBackup, noun: 'backup', successTitle: 'Backup saved' },
  csv: { createFile: createCsv, noun: 'CSV file', successTitle: 'Events exported' },
};

export type ExportKind = keyof typeof EXPORTS;

interface Export {
  isExporting: boolean;
  startExport: () => void;
}

export function useExport(kind: ExportKind): Export {
  const context = useDataContext();
  const { backupFiles } = useServices();
  const { showDialog } = useOverlays();
  const { showToast } = useToast();
  const { isLocked, runWithLock } = useLock();
  const { createFile, noun, successTitle } = EXPORTS[kind];
  const { pickDirectory } = backupFiles;

  async function confirmSkippedRows(): Promise<boolean | null> {
    const rowCount = await context.repository.read((reader) => reader.countQuarantinedRows());
    if (rowCount === 0) return true;
    return showDialog({
      title: `The ${noun} leaves out ${formatCount(rowCount, 'damaged record')}`,
      message: 'Every event that you can see in Unsnag is included.',
      choices: [{ value: true, label: `Save the ${noun}`, variant: 'primary' }],
    });
  }

  function chooseDestination(): Promise<'directory' | 'share' | null> {
    return showDialog({
      title: `Where should the ${noun} go?`,
      message: 'Pick a folder such as Documents, or send it to another app.',
      choices: [
        { value: 'directory', label: 'Save to a folder', variant: 'primary' },
        { value: 'share', label: 'Share', variant: 'secondary' },
      ],
    });
  }

  async function exportFile(): Promise<void> {
    if (!(await confirmSkippedRows())) return;
    const destination = pickDirectory ? await chooseDestination() : 'share';
    // Sharing has no success toast: the share sheet does not report whether the file was saved.
    if (destination === 'share') await shareExport(backupFiles, await createFile(context));
    if (destination === 'directory' && pickDirectory) {
      const fileName = await saveToDirectory(pickDirectory, () => createFile(context));
      if (fileName) showToast({ title: successTitle, detail: fileName });
    }
  }

  function showFailure(error: unknown): void {
    reportHandledError(`export ${kind}`, error);
    const detail = describeExportError(error);
    showToast({ tone: 'error', title: `Couldn’t save the ${noun}`, detail });
  }

  return {
    isExporting: isLocked,
    startExport: () => runWithLock(() => exportFile().catch(showFailure)),
  };
}
